import numpy as np

from kitproof.recognition.engine.arrays import Array, build_unit_histogram

HISTOGRAM_SHAPE = (6, 24, 24)
HISTOGRAM_SIGMA = 0.6
# A low exponent makes the presence of a colour count for more than its area, which the viewpoint changes.
HISTOGRAM_EXPONENT = 0.2
NEUTRAL_CHROMA_BINS = slice(9, 15)

WHITE_BALANCE_NORM_ORDER = 6
# A full correction would also remove the colour of an item that fills the frame.
WHITE_BALANCE_STRENGTH = 0.5
EXPOSURE_NORM_ORDER = 4
TARGET_EXPOSURE = 0.7
# Added to divisors, so that the noise in dark pixels is not amplified.
MIN_EXPOSURE = 0.01
MIN_CHROMA_BRIGHTNESS = 0.08


def estimate_channel_gains(pixels: Array, weights: Array) -> Array:
    """Return the RGB gains that reduce the colour cast and give the weighted pixels a standard exposure."""
    values = pixels / 255
    illuminant = np.mean(values**WHITE_BALANCE_NORM_ORDER, axis=(0, 1)) ** (1 / WHITE_BALANCE_NORM_ORDER)
    illuminant += MIN_EXPOSURE
    gains = (illuminant.mean() / illuminant) ** WHITE_BALANCE_STRENGTH
    brightness = (values * gains).max(axis=2)
    exposure = np.average(brightness**EXPOSURE_NORM_ORDER, weights=weights) ** (1 / EXPOSURE_NORM_ORDER)
    return np.asarray(gains * TARGET_EXPOSURE / (exposure + MIN_EXPOSURE), np.float32)


def convert_to_opponent_colours(pixels: Array, gains: Array) -> Array:
    """Return the brightness and two chroma coordinates of each RGB pixel, from 0 to 1."""
    red, green, blue = np.moveaxis(pixels * gains / 255, -1, 0)
    brightness = np.maximum.reduce([red, green, blue])
    chroma_scale = 0.5 / (brightness + MIN_CHROMA_BRIGHTNESS)
    red_cyan = 0.5 + chroma_scale * (red - (green + blue) / 2)
    green_blue = 0.5 + chroma_scale * (green - blue) * 3**0.5 / 2
    return np.stack([brightness, red_cyan, green_blue], axis=-1).clip(0, 1)


def build_colour_histogram(colours: Array, weights: Array) -> Array:
    return build_unit_histogram(
        colours, weights, HISTOGRAM_SHAPE, sigma=HISTOGRAM_SIGMA, exponent=HISTOGRAM_EXPONENT
    )


def measure_neutral_fraction(histogram: Array) -> float:
    """Return the part of `histogram`, from 0 to 1, that is black, grey or white."""
    neutral_bins = histogram.reshape(HISTOGRAM_SHAPE)[:, NEUTRAL_CHROMA_BINS, NEUTRAL_CHROMA_BINS]
    return float(np.square(neutral_bins).sum())
