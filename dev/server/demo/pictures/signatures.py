import math
from random import Random

from PIL import Image, ImageDraw

SIGNATURE_SIZE = (600, 300)
SUPERSAMPLING_FACTOR = 2
POINTS_PER_LETTER = 24
TALL_LETTERS = "bdfhklt"


def build_word_stroke(word: str, start_x: float, random: Random) -> list[tuple[float, float]]:
    """Return a slanted loop for each letter, joined as in cursive handwriting."""
    points = []
    for letter in word:
        is_tall = letter.isupper() or letter in TALL_LETTERS
        height = random.uniform(95, 135) if is_tall else random.uniform(22, 48)
        width = random.uniform(44, 56) if letter.isupper() else random.uniform(24, 36)
        loop_radius = random.uniform(14, 24) if is_tall else random.uniform(-3, 11)
        for index in range(POINTS_PER_LETTER):
            progress = index / POINTS_PER_LETTER
            rise = height * (1 - math.cos(math.tau * progress)) / 2
            x = start_x + width * progress + loop_radius * math.sin(math.tau * progress) + 0.3 * rise
            points.append((x, 222 - rise - 0.05 * x))
        start_x += width
    return points


def render_signature(name: str) -> Image.Image:
    random = Random(name)
    width, height = SIGNATURE_SIZE
    picture = Image.new("RGB", (width * SUPERSAMPLING_FACTOR, height * SUPERSAMPLING_FACTOR), "white")
    start_x = (width - 34 * len(name)) / 2
    for word in name.split():
        stroke = build_word_stroke(word, start_x, random)
        scaled_stroke = [(x * SUPERSAMPLING_FACTOR, y * SUPERSAMPLING_FACTOR) for x, y in stroke]
        ImageDraw.Draw(picture).line(scaled_stroke, "#1D2024", 7, "curve")
        start_x = stroke[-1][0] + 30
    return picture.reduce(SUPERSAMPLING_FACTOR)
