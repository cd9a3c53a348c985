from PIL import Image, ImageColor, ImageDraw

GRID_SIZE = 400
PIXELS_PER_UNIT = 3

BLACK, CHARCOAL, STEEL, SILVER, WHITE = "#1D2024", "#3A4047", "#8C959F", "#C9D0D7", "#F7F7F5"


def darken_colour(colour: str) -> str:
    return "#" + "".join(f"{int(channel * 0.72):02x}" for channel in ImageColor.getrgb(colour))


def scale_coordinates(coordinates: tuple[float, ...]) -> list[float]:
    return [coordinate * PIXELS_PER_UNIT for coordinate in coordinates]


class Canvas:
    """A transparent drawing surface of GRID_SIZE units. Coordinates are flat x, y pairs."""

    def __init__(self) -> None:
        self.image = Image.new("RGBA", (GRID_SIZE * PIXELS_PER_UNIT,) * 2)
        self.pen = ImageDraw.Draw(self.image)

    def draw_box(self, colour: str, *corners: float, radius: float = 4) -> None:
        self.pen.rounded_rectangle(
            scale_coordinates(corners), radius * PIXELS_PER_UNIT, colour, darken_colour(colour), 3
        )

    def draw_polygon(self, colour: str, *points: float) -> None:
        self.pen.polygon(scale_coordinates(points), colour, darken_colour(colour))

    def draw_disc(self, colour: str, x: float, y: float, radius: float) -> None:
        self.pen.ellipse(scale_coordinates((x - radius, y - radius, x + radius, y + radius)), colour)

    def draw_arc(self, colour: str, width: int, *corners: float, angles: tuple[int, int] = (0, 360)) -> None:
        self.pen.arc(scale_coordinates(corners), *angles, colour, width * PIXELS_PER_UNIT)

    def draw_line(self, colour: str, width: float, *points: float) -> None:
        for stroke_colour, stroke_width in ((darken_colour(colour), width + 1.5), (colour, width)):
            self.pen.line(
                scale_coordinates(points), stroke_colour, int(stroke_width * PIXELS_PER_UNIT), "curve"
            )
            for x, y in (points[:2], points[-2:]):
                self.draw_disc(stroke_colour, x, y, stroke_width / 2)

    def draw_wheel(self, x: float, y: float, radius: float) -> None:
        for colour, fraction in ((BLACK, 1), (SILVER, 0.55), (CHARCOAL, 0.2)):
            self.draw_disc(colour, x, y, radius * fraction)

    def draw_label(self, text: str, x: float, y: float, size: int, colour: str = WHITE) -> None:
        position = (x * PIXELS_PER_UNIT, y * PIXELS_PER_UNIT)
        self.pen.text(position, text, colour, anchor="mm", font_size=size * PIXELS_PER_UNIT, stroke_width=1)
