"""Features of the teacher for one face: its maps of two crops, pooled in horizontal bands."""

import numpy as np
from PIL import Image
from teacher import Teacher

from faces.face_canvas import CANVAS_SIDE, CANVAS_SIZE_PX

# (side in face sizes, input length in pixels, {teacher output: band count})
HEAD_CROP = (2.5, 224, {"stride8": 7, "stride16": 7, "stride32": 4})
FACE_CROP = (1.1, 160, {"stride8": 10, "stride16": 5, "stride32": 3})
# Share of a map's width, on each side of its centre line, that is pooled apart from the edges.
CENTER_HALF_WIDTH = 0.22


def pool_bands(feature_map: np.ndarray, band_count: int) -> np.ndarray:
    """Average the centre and the edges of each horizontal band."""
    width = feature_map.shape[2]
    is_center = np.abs((np.arange(width) + 0.5) / width - 0.5) < CENTER_HALF_WIDTH
    return np.concatenate(
        [
            band[:, :, columns].mean((1, 2))
            for band in np.array_split(feature_map, band_count, axis=1)
            for columns in (is_center, ~is_center)
        ]
    )


def compute_crop_features(
    teacher: Teacher, canvas: np.ndarray, crop: tuple[float, int, dict[str, int]]
) -> np.ndarray:
    side, length, band_counts = crop
    margin = round(CANVAS_SIZE_PX * (1 - side / CANVAS_SIDE) / 2)
    image = Image.fromarray(canvas[margin:-margin, margin:-margin])
    feature_maps = teacher.compute_outputs(image, list(band_counts), length)
    return np.concatenate(list(map(pool_bands, feature_maps, band_counts.values())))
