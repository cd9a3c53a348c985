"""Places an equipment drawing in a scene. Each view has its own angle, distance and surroundings."""

from functools import cache

from PIL import Image, ImageDraw, ImageFilter, ImageOps

from demo.catalogue import Equipment
from demo.pictures.canvas import Canvas

PICTURE_SIZE = (960, 720)

# Rotation in degrees, subject size in pixels, wall colour and floor colour.
VIEWS = [
    (0, 680, "#E9EEF2", "#BAC3CB"),
    (-5, 640, "#EFE9DE", "#B9B0A2"),
    (4, 720, "#DDE6E0", "#A3ADA8"),
    (-2, 610, "#D5DBE6", "#9BA1AC"),
]


@cache
def draw_subject(equipment: Equipment) -> Image.Image:
    canvas = Canvas()
    equipment.draw_shape(canvas, equipment.colour)
    return canvas.image


@cache
def draw_background(wall_colour: str, floor_colour: str) -> Image.Image:
    width, height = PICTURE_SIZE
    background = ImageOps.colorize(
        Image.linear_gradient("L").resize(PICTURE_SIZE), "#FAFBFC", wall_colour, whitepoint=150
    )
    pen = ImageDraw.Draw(background, "RGBA")
    pen.rectangle((0, height * 0.7, width, height), floor_colour)
    pen.ellipse((width * 0.22, height * 0.79, width * 0.78, height * 0.87), "#00000030")
    return background.filter(ImageFilter.GaussianBlur(9))


def render_picture(equipment: Equipment, view_index: int) -> Image.Image:
    angle, size, wall_colour, floor_colour = VIEWS[view_index]
    subject = draw_subject(equipment).resize((size, size)).rotate(angle, Image.Resampling.BILINEAR)
    picture = draw_background(wall_colour, floor_colour).copy()
    picture.paste(subject, ((picture.width - size) // 2, (picture.height - size) // 2), subject)
    return picture


@cache
def render_condition_photo(equipment: Equipment) -> Image.Image:
    return render_picture(equipment, 3).reduce(2)


@cache
def render_close_up(equipment: Equipment) -> Image.Image:
    return render_picture(equipment, 2).crop((200, 150, 760, 570))
