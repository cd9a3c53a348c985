from math import cos, sin, tau

from demo.pictures.canvas import BLACK, CHARCOAL, SILVER, STEEL, Canvas, darken_colour


def draw_drill(canvas: Canvas, colour: str) -> None:
    canvas.draw_line(SILVER, 7, 36, 122, 90, 122)
    canvas.draw_box(CHARCOAL, 76, 102, 128, 142, radius=12)
    canvas.draw_box(BLACK, 118, 90, 160, 154, radius=10)
    canvas.draw_box(BLACK, 190, 160, 226, 196, radius=10)
    canvas.draw_polygon(colour, 208, 150, 272, 150, 298, 284, 236, 284)
    canvas.draw_polygon(BLACK, 244, 176, 277, 172, 295, 268, 260, 268)
    canvas.draw_box(colour, 150, 80, 322, 164, radius=30)
    canvas.draw_box(BLACK, 176, 106, 256, 136, radius=8)
    canvas.draw_label("18V", 216, 121, 20)
    for x in range(274, 306, 10):
        canvas.draw_line(BLACK, 3, x, 104, x, 140)
    canvas.draw_box(colour, 190, 274, 312, 298, radius=10)
    canvas.draw_box(CHARCOAL, 178, 292, 318, 338, radius=10)
    canvas.draw_label("5.0 Ah", 248, 316, 17)


def draw_circular_saw(canvas: Canvas, colour: str) -> None:
    teeth = [(92 + 10 * (index % 2), tau * (index + 0.7 * (index % 2)) / 56) for index in range(56)]
    canvas.draw_polygon(
        SILVER,
        *(
            value
            for radius, angle in teeth
            for value in (188 + radius * cos(angle), 232 + radius * sin(angle))
        ),
    )
    canvas.draw_arc(STEEL, 2, 124, 168, 252, 296)
    canvas.draw_line(BLACK, 24, 196, 122, 232, 78, 300, 92, 334, 170, 290, 206)
    canvas.draw_line(BLACK, 22, 122, 146, 96, 112)
    canvas.draw_arc(colour, 66, 74, 118, 302, 346, angles=(176, 364))
    canvas.draw_label("190 mm", 188, 152, 19, BLACK)
    canvas.draw_box(STEEL, 48, 240, 352, 256)
    canvas.draw_disc(darken_colour(colour), 188, 232, 34)
    canvas.draw_wheel(188, 232, 22)


def draw_grinder(canvas: Canvas, colour: str) -> None:
    canvas.draw_line(BLACK, 8, 340, 206, 368, 222, 370, 290, 330, 326, 250, 332)
    canvas.draw_line(BLACK, 26, 132, 170, 150, 84)
    canvas.draw_disc(CHARCOAL, 116, 250, 82)
    canvas.draw_arc(colour, 20, 62, 196, 170, 304)
    canvas.draw_arc(STEEL, 30, 26, 160, 206, 340, angles=(205, 380))
    canvas.draw_box(colour, 160, 172, 346, 240, radius=26)
    canvas.draw_box(SILVER, 92, 166, 176, 246, radius=22)
    canvas.draw_wheel(116, 250, 20)
    canvas.draw_box(BLACK, 200, 162, 244, 176)
    canvas.draw_label("900 W", 236, 207, 19)
    for x in range(294, 330, 10):
        canvas.draw_line(BLACK, 3, x, 190, x, 222)
