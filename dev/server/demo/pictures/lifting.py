from demo.pictures.canvas import BLACK, CHARCOAL, SILVER, STEEL, Canvas, darken_colour


def draw_forklift(canvas: Canvas, colour: str) -> None:
    canvas.draw_line(CHARCOAL, 9, 156, 236, 184, 112, 286, 112, 298, 226)
    canvas.draw_box("#FFB300", 262, 92, 278, 108)
    canvas.draw_line(BLACK, 16, 232, 218, 268, 218, 276, 172)
    canvas.draw_line(BLACK, 5, 180, 232, 202, 192)
    canvas.draw_line(BLACK, 6, 188, 184, 218, 198)
    canvas.draw_polygon(
        colour, 140, 306, 146, 234, 190, 234, 202, 262, 224, 262, 230, 226, 310, 226, 310, 306
    )
    canvas.draw_box(darken_colour(colour), 296, 212, 362, 306, radius=20)
    canvas.draw_label("25", 262, 250, 22)
    canvas.draw_box(CHARCOAL, 116, 62, 136, 318)
    canvas.draw_line(SILVER, 4, 126, 84, 126, 240)
    canvas.draw_line(STEEL, 9, 108, 232, 108, 322, 30, 324)
    canvas.draw_wheel(178, 304, 36)
    canvas.draw_wheel(312, 310, 30)


def draw_pallet_truck(canvas: Canvas, colour: str) -> None:
    canvas.draw_wheel(102, 288, 10)
    canvas.draw_wheel(62, 328, 11)
    canvas.draw_polygon(darken_colour(colour), 72, 272, 96, 260, 290, 256, 290, 278, 76, 284)
    canvas.draw_polygon(colour, 30, 310, 56, 296, 262, 292, 262, 318, 34, 324)
    canvas.draw_line(CHARCOAL, 10, 300, 260, 322, 116)
    canvas.draw_line(CHARCOAL, 9, 322, 120, 286, 84, 294, 62, 362, 72, 364, 94, 322, 120)
    canvas.draw_line(colour, 5, 324, 104, 342, 88)
    canvas.draw_box(SILVER, 286, 222, 314, 300, radius=8)
    canvas.draw_polygon(colour, 232, 318, 252, 212, 284, 204, 298, 280)
    canvas.draw_label("2000", 266, 256, 14)
    canvas.draw_wheel(304, 312, 27)


def draw_chain(canvas: Canvas, x: int, top: int, bottom: int) -> None:
    for y in range(top, bottom, 20):
        canvas.draw_arc(CHARCOAL, 3, x - 6, y, x + 6, y + 17)
        canvas.draw_line(STEEL, 3, x, y + 13, x, y + 24)


def draw_chain_hoist(canvas: Canvas, colour: str) -> None:
    canvas.draw_arc(CHARCOAL, 11, 176, 30, 224, 82, angles=(200, 480))
    canvas.draw_line(CHARCOAL, 12, 200, 80, 200, 96)
    draw_chain(canvas, 186, 190, 250)
    draw_chain(canvas, 244, 170, 320)
    draw_chain(canvas, 262, 150, 320)
    canvas.draw_disc(darken_colour(colour), 204, 150, 66)
    canvas.draw_disc(colour, 200, 148, 60)
    canvas.draw_disc(BLACK, 200, 148, 32)
    canvas.draw_label("WLL", 200, 148, 20)
    for x, y in ((166, 114), (234, 114), (166, 182), (234, 182)):
        canvas.draw_wheel(x, y, 6)
    canvas.draw_arc(CHARCOAL, 14, 156, 280, 216, 342, angles=(250, 550))
    canvas.draw_box(colour, 170, 250, 202, 286, radius=10)


def draw_shackle(canvas: Canvas, colour: str) -> None:
    canvas.draw_line(colour, 34, 110, 298, 296, 298)
    canvas.draw_arc(colour, 17, 288, 270, 344, 326)
    canvas.draw_arc(STEEL, 42, 88, 52, 312, 268, angles=(118, 422))
    canvas.draw_arc(SILVER, 12, 97, 61, 303, 259, angles=(150, 330))
    canvas.draw_box(STEEL, 128, 224, 172, 338, radius=20)
    canvas.draw_box(STEEL, 228, 224, 272, 338, radius=20)
    canvas.draw_label("WLL", 200, 83, 16, CHARCOAL)
