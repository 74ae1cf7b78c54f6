"""Makes clear glasses of sunglasses, since no source has photos of them."""

import numpy as np
from PIL import Image
from scipy import ndimage

# As fractions of a cut-out's width: the least half-thickness of a lens, and the width of its rim.
LENS_RADIUS_RATIO = 0.06
RIM_WIDTH_RATIO = 0.022
CLEAR_LENS_OPACITY = 0.12


def clear_lenses(sunglasses: Image.Image) -> Image.Image:
    """Return the RGBA cut-out sunglasses with its thick regions, the lenses, made transparent."""
    pixels = np.array(sunglasses)
    radius = LENS_RADIUS_RATIO * sunglasses.width
    depths = ndimage.distance_transform_edt(np.pad(pixels[..., 3] > 127, 1))[1:-1, 1:-1]
    is_near_centre = ndimage.distance_transform_edt(depths < radius) < 1.3 * radius
    is_lens = is_near_centre & (depths > RIM_WIDTH_RATIO * sunglasses.width)
    pixels[is_lens] = (255, 255, 255, round(255 * CLEAR_LENS_OPACITY))
    return Image.fromarray(pixels)
