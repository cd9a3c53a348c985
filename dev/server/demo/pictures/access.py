from demo.pictures.canvas import BLACK, CHARCOAL, SILVER, STEEL, Canvas, darken_colour


def draw_ladder_section(canvas: Canvas, colour: str, left: float, bottom: float, rung_count: int) -> None:
    lean, rise, width = 6, 32, 76
    for index in range(1, rung_count + 1):
        x, y = left + lean * index, bottom - rise * index
        canvas.draw_line(SILVER, 8, x, y, x + width, y)
    for x in (left, left + width):
        canvas.draw_line(
            colour, 11, x, bottom, x + lean * (rung_count + 0.6), bottom - rise * (rung_count + 0.6)
        )


def draw_extension_ladder(canvas: Canvas, colour: str) -> None:
    draw_ladder_section(canvas, STEEL, 166, 250, 6)
    draw_ladder_section(canvas, SILVER, 134, 330, 6)
    for x in (134, 210):
        canvas.draw_box(colour, x + 26, 128, x + 60, 150)
    canvas.draw_line(STEEL, 11, 100, 332, 246, 332)
    for x in (86, 232):
        canvas.draw_box(colour, x, 322, x + 28, 342)


def draw_stepladder(canvas: Canvas, colour: str) -> None:
    canvas.draw_line(darken_colour(colour), 9, 150, 92, 222, 322)
    canvas.draw_line(darken_colour(colour), 9, 226, 92, 306, 326)
    canvas.draw_line(STEEL, 4, 202, 220, 268, 216)
    canvas.draw_line(STEEL, 5, 210, 282, 292, 286)
    draw_ladder_section(canvas, colour, 100, 332, 7)
    canvas.draw_box(BLACK, 132, 70, 240, 96, radius=8)
    for x in (90, 166):
        canvas.draw_box(BLACK, x, 324, x + 20, 342)


def draw_scissor_lift(canvas: Canvas, colour: str) -> None:
    for top in (140, 184, 228):
        canvas.draw_line(CHARCOAL, 9, 124, top, 276, top + 44)
        canvas.draw_line(STEEL, 9, 276, top, 124, top + 44)
        canvas.draw_wheel(200, top + 22, 6)
    canvas.draw_line(colour, 5, 96, 120, 96, 52, 304, 52, 304, 120)
    canvas.draw_line(colour, 4, 96, 86, 304, 86)
    for x in (165, 235):
        canvas.draw_line(colour, 4, x, 52, x, 120)
    canvas.draw_box("#F2BC1B", 268, 56, 298, 80)
    canvas.draw_box(colour, 88, 116, 312, 140)
    canvas.draw_box(colour, 92, 270, 308, 320, radius=8)
    canvas.draw_label("230 kg", 200, 294, 18)
    canvas.draw_wheel(128, 318, 23)
    canvas.draw_wheel(272, 318, 23)


def draw_tower(canvas: Canvas, colour: str) -> None:
    canvas.draw_line(STEEL, 5, 126, 222, 66, 336)
    canvas.draw_line(STEEL, 5, 290, 210, 340, 326)
    for y in range(52, 320, 24):
        canvas.draw_line(STEEL, 4, 250, y, 290, y - 12)
    canvas.draw_line("#1F63B5", 5, 126, 312, 250, 226, 126, 142)
    for y in (54, 88, 312):
        canvas.draw_line(colour, 5, 126, y, 250, y)
    canvas.draw_polygon("#C89B5C", 126, 118, 250, 118, 290, 106, 290, 126, 250, 138, 126, 138)
    for x, offset in ((126, 0), (250, 0), (290, -12)):
        canvas.draw_line(SILVER, 7, x, 44 + offset, x, 320 + offset)
        canvas.draw_wheel(x, 330 + offset, 12)


def draw_harness(canvas: Canvas, colour: str) -> None:
    canvas.draw_line(darken_colour(colour), 16, 156, 66, 244, 226)
    canvas.draw_line(darken_colour(colour), 16, 244, 66, 156, 226)
    canvas.draw_arc(SILVER, 6, 183, 104, 217, 142)
    for side in (-1, 1):
        canvas.draw_arc(CHARCOAL, 17, 154 + 52 * side, 240, 246 + 52 * side, 338)
        canvas.draw_line(
            colour, 18, 200 + 44 * side, 62, 200 + 68 * side, 82, 200 + 54 * side, 170, 200 + 68 * side, 254
        )
    canvas.draw_line(BLACK, 12, 146, 168, 254, 168)
    canvas.draw_line(BLACK, 20, 128, 232, 272, 232)
    for x, y in ((200, 168), (200, 232), (146, 328), (254, 328), (138, 116), (262, 116)):
        canvas.draw_box(SILVER, x - 14, y - 11, x + 14, y + 11)
        canvas.draw_box(CHARCOAL, x - 7, y - 5, x + 7, y + 5, radius=2)
