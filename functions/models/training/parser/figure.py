"""A labelled photo of one person, and its random framing."""

import random
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from PIL import Image
from scipy import ndimage

from .classes import UNKNOWN_TYPE, Part
from .upper_garments import correct_shirt_type, get_sleeve_index

INPUT_SIZE = (192, 352)
# The first and the last visible position on the body, from 0 at the crown to 1 at the soles.
FRAMINGS = {
    "full": ((0, 0), (1, 1)),
    "footless": ((0, 0), (0.7, 0.95)),
    "half": ((0, 0), (0.42, 0.7)),
    "headless": ((0.08, 0.18), (0.55, 1)),
    "legs": ((0.2, 0.4), (1, 1)),
    "head": ((0, 0), (0.16, 0.36)),
}
# Street-style models are slimmer than most people, and a phone held high shortens the body.
WIDTH_FACTOR_RANGE = (0.95, 1.35)
MAX_BODY_HEIGHT_PX = 500
MAX_MARGIN = 0.08


@dataclass
class Photo:
    image: Image.Image
    parts: Image.Image
    types: Image.Image
    sleeve_index: int = UNKNOWN_TYPE

    def has_part(self, part: Part) -> bool:
        return self.parts.histogram()[part] > 0


@dataclass
class Figure:
    """A crop that fits INPUT_SIZE. `pixels` holds float RGB values from 0 to 255."""

    pixels: np.ndarray
    parts: np.ndarray
    types: np.ndarray
    # One column: each row's position on the body.
    positions: np.ndarray

    @property
    def body_height(self) -> float:
        return 1 / float(self.positions[1, 0] - self.positions[0, 0])

    def create_mask(self, *parts: Part) -> np.ndarray:
        return np.isin(self.parts, parts)

    def blend_pixels(self, mask: np.ndarray, pixels: np.ndarray) -> None:
        """Blend pixels in where mask is set, with a soft edge."""
        opacity = ndimage.uniform_filter(mask.astype(np.float32), 3)[..., None]
        self.pixels += opacity * (pixels - self.pixels)

    def set_labels(self, mask: np.ndarray, part: Part, type_index: int = UNKNOWN_TYPE) -> None:
        self.parts[mask] = part
        self.types[mask] = type_index


def read_photo(path: Path) -> Photo:
    """Read a labelled photo, cropped to its person and reduced to MAX_BODY_HEIGHT_PX."""
    parts, types = (np.array(Image.open(path.with_suffix(end))) for end in (".png", ".types.png"))
    correct_shirt_type(path.stem, parts, types)
    image, part_image = Image.open(path).convert("RGB"), Image.fromarray(parts)
    bounds = np.array(part_image.getbbox())
    body_height = bounds[3] - bounds[1]
    box = np.clip(bounds + MAX_MARGIN * body_height * np.array([-1, -1, 1, 1]), 0, image.size * 2)
    size = ((box[2:] - box[:2]) * min(1, MAX_BODY_HEIGHT_PX / body_height)).astype(int).tolist()
    return Photo(
        image.resize(size, Image.BILINEAR, box.tolist()),
        part_image.resize(size, Image.NEAREST, box.tolist()),
        Image.fromarray(types).resize(size, Image.NEAREST, box.tolist()),
        get_sleeve_index(path.stem, parts),
    )


def has_occurred(probability: float) -> bool:
    return random.random() < probability


def frame_figure(photo: Photo, framing: str) -> Figure:
    """Return a loose crop of the body section that framing names, at times widened."""
    _, crown, _, sole = photo.parts.getbbox()
    body_height = sole - crown
    start, end = (random.uniform(*limits) for limits in FRAMINGS[framing])
    top, bottom = int(crown + start * body_height), int(crown + end * body_height)
    left, _, right, _ = photo.parts.crop((0, top, photo.parts.width, bottom)).getbbox()
    directions = (-1, -(start == 0), 1, end == 1)
    margins = np.random.uniform(0, MAX_MARGIN * (bottom - top), 4) * directions
    box = tuple(np.clip((left, top, right, bottom) + margins, 0, photo.image.size * 2).tolist())

    width_factor = random.uniform(*WIDTH_FACTOR_RANGE) if has_occurred(0.6) else 1
    box_size = np.array([(box[2] - box[0]) * width_factor, box[3] - box[1]])
    size = tuple((box_size * min(INPUT_SIZE / box_size)).astype(int).tolist())
    rows = np.linspace(box[1], box[3], size[1])[:, None]
    return Figure(
        np.array(photo.image.resize(size, Image.BILINEAR, box), np.float32),
        np.array(photo.parts.resize(size, Image.NEAREST, box)),
        np.array(photo.types.resize(size, Image.NEAREST, box)),
        (rows - crown) / body_height,
    )
