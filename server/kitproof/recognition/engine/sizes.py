"""Each stage works on the area of a square with a given edge, whatever the photo's aspect ratio."""

import math

from PIL import Image, ImageOps

KEYPOINT_EDGE_PX = 400
COLOUR_EDGE_PX = 128
TEXTURE_EDGES_PX = (256, 128, 56)
MAX_ASPECT_RATIO = 2.5


def resize_image(image: Image.Image, edge_px: int) -> Image.Image:
    stretch = math.sqrt(min(max(image.width / image.height, 1 / MAX_ASPECT_RATIO), MAX_ASPECT_RATIO))
    return ImageOps.fit(image, (round(edge_px * stretch), round(edge_px / stretch)))
