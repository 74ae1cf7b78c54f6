"""Random changes of colour and framing, shared by the parser and the classifier."""

import random
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from labels import PARSER_LABELS
from PIL import Image, ImageEnhance, ImageFilter, ImageOps

LETTERBOX_COLOR = (128, 128, 128)
# The share of the person's height that each framing shows, measured from the crown.
FRAMING_RANGES = {"full": (1.0, 1.0), "half": (0.4, 0.8), "head": (0.16, 0.36)}

Size = tuple[int, int]


@dataclass
class WornSample:
    """A photo and its map of indices into PARSER_LABELS."""

    image: Image.Image
    labels: Image.Image

    def create_mask(self, *label_names: str) -> Image.Image:
        indices = [PARSER_LABELS.index(name) for name in label_names]
        return Image.fromarray(np.isin(self.labels, indices)).convert("L")

    def replace_parts(self, source: Image.Image, *label_names: str) -> None:
        """Copy the pixels of the given classes from source, with a soft edge."""
        self.image.paste(source, mask=self.create_mask(*label_names).filter(ImageFilter.BoxBlur(1)))


def read_worn_samples(directory: Path) -> list[WornSample]:
    return [
        WornSample(Image.open(path).convert("RGB"), Image.open(path.with_suffix(".png")).copy())
        for path in sorted(directory.glob("*.jpg"))
    ]


def has_occurred(probability: float) -> bool:
    return random.random() < probability


def adjust_channels(
    image: Image.Image, gains: np.ndarray | float, offset: float = 0
) -> Image.Image:
    return Image.fromarray((np.asarray(image) * gains + offset).clip(0, 255).astype(np.uint8))


def jitter_exposure(image: Image.Image) -> Image.Image:
    white_balance = np.random.uniform(0.92, 1.08, 3)
    return adjust_channels(image, random.uniform(0.7, 1.3) * white_balance, random.uniform(-15, 15))


def crop_person(sample: WornSample, framing: str, max_size: Size) -> WornSample:
    """Return a loose crop that fits max_size, at times with darker skin or lighter hair."""
    _, top, _, person_bottom = sample.labels.getbbox()
    height = int((person_bottom - top) * random.uniform(*FRAMING_RANGES[framing]))
    left, _, right, _ = sample.labels.crop((0, top, sample.labels.width, top + height)).getbbox()
    margins = np.random.uniform(0, 0.09 * height, 4) * (-1, -1, 1, framing == "full")
    edges = np.clip((left, top, right, top + height) + margins, 0, sample.image.size * 2)
    box = tuple(edges.astype(int).tolist())
    image = ImageOps.contain(sample.image.crop(box), max_size)
    crop = WornSample(image, sample.labels.resize(image.size, Image.NEAREST, box))

    if has_occurred(0.3):
        gains = random.uniform(0.4, 0.9) * np.array([1, 0.92, 0.86])
        crop.replace_parts(adjust_channels(image, gains), "skin", "face")
    if has_occurred(0.25):
        desaturated = ImageEnhance.Color(image).enhance(random.uniform(0, 0.5))
        crop.replace_parts(adjust_channels(desaturated, 1.1, random.uniform(20, 130)), "hair")
    return crop
