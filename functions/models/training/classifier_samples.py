"""Random training crops for the classifier.

Every class is also pasted on the same backgrounds, so that neither a background nor a pasted
edge reveals the class or its source dataset.
"""

import random
from collections import defaultdict
from pathlib import Path

import numpy as np
from augmentation import (
    FRAMING_RANGES,
    LETTERBOX_COLOR,
    Size,
    crop_person,
    has_occurred,
    jitter_exposure,
    read_worn_samples,
)
from compositing import (
    create_cutout,
    create_pair,
    find_surface,
    find_worn_cutout,
    frame_cutout,
    paste_with_shadow,
)
from PIL import Image, ImageEnhance, ImageFilter, ImageOps

INPUT_SIZE = (160, 160)
# Worn items of at least this area also serve as cut-outs.
MIN_WORN_AREAS = {"bag": 4000, "hat": 3000, "shoes": 3500}
COMPOSITE_PROBABILITIES = {"bag": 0.85, "other": 0.52, "shoes": 0.6, "hat": 0.45}
DEFAULT_COMPOSITE_PROBABILITY = 0.2
# COCO is the only source of cluttered rooms.
COCO_REPEAT_COUNT = 3
# Product photos of bags are fewer than worn bags, but whole and sharp.
BAG_REPEAT_COUNT = 3
# Many photos without clothing are greyscale, so every class must be monochrome at times.
MONOCHROME_PROBABILITY = 0.13


def trim_randomly(image: Image.Image, max_fraction: float) -> Image.Image:
    insets = np.random.uniform(0, max_fraction, 4) * (image.size * 2)
    return ImageOps.crop(image, tuple(insets.astype(int).tolist()))


def tint_randomly(image: Image.Image) -> Image.Image:
    """Return the brightness of image in random colours."""
    tints = np.random.normal(0, random.uniform(0, 30), (3, 3)) * [[0.3], [1], [0.5]]
    black, middle, white = (tints + [[10], [128], [245]]).clip(0, 255).astype(int).tolist()
    curves = [np.interp(range(256), (0, 128, 255), levels) for levels in zip(black, middle, white)]
    return image.convert("L").convert("RGB").point(np.concatenate(curves).astype(int).tolist())


def augment_crop(crop: Image.Image, label: str) -> Image.Image:
    """Return crop, randomly changed and letterboxed to INPUT_SIZE."""
    crop = ImageOps.contain(crop, INPUT_SIZE)
    if crop.mode == "L" or has_occurred(MONOCHROME_PROBABILITY):
        crop = tint_randomly(crop)
    if has_occurred(0.25 if label == "person" else 0.1):
        crop = crop.reduce(random.randint(2, 4))
    if has_occurred(0.5):
        crop = ImageOps.mirror(crop)
    if label != "person":
        if has_occurred(0.2 if label in ("shoes", "bag", "other") else 0.05):
            crop = crop.rotate(random.choice([90, 270]), expand=True)
        if has_occurred(0.25):
            crop = Image.merge("RGB", random.sample(crop.split(), 3))
    crop = ImageEnhance.Sharpness(crop).enhance(random.uniform(0, 2))
    crop = ImageEnhance.Color(crop).enhance(random.uniform(0.6, 1.4))
    crop = ImageOps.pad(jitter_exposure(crop), INPUT_SIZE, color=LETTERBOX_COLOR)
    angle = random.gauss(0, 9) if has_occurred(0.5) else 0
    return crop.rotate(angle, Image.BILINEAR, fillcolor=LETTERBOX_COLOR)


class TrainingSet:
    """Holds the training photos, objects and masks of data_directory in memory."""

    def __init__(self, data_directory: Path) -> None:
        self.photos: dict[str, list[Image.Image]] = defaultdict(list)
        self.cutouts: dict[str, list[Image.Image]] = defaultdict(list)
        self.surfaces: list[np.ndarray] = []
        self.mask_directory = data_directory / "masks"
        self.people = read_worn_samples(data_directory / "worn/train")
        for path in sorted(data_directory.glob("garments/train/*/*.jpg")):
            self.add_photo(path, path.parent.name)
        for path in sorted(data_directory.glob("other/train/*.jpg")):
            self.add_photo(path, "other")
        for label, min_area in MIN_WORN_AREAS.items():
            cutouts = (find_worn_cutout(sample, label, min_area) for sample in self.people)
            self.cutouts[label].extend(cutout for cutout in cutouts if cutout is not None)
        # Without its alpha channel, a worn bag is a photo with a real background.
        self.photos["bag"] = [cutout.convert("RGB") for cutout in self.cutouts["bag"]]
        for path in sorted(data_directory.glob("objects/train/*/*.png")):
            label = path.parent.name
            images = self.photos["other"] if label == "scene" else self.cutouts[label]
            images += [Image.open(path).copy()] * (BAG_REPEAT_COUNT if label == "bag" else 1)

    def add_photo(self, path: Path, label: str) -> None:
        image = Image.open(path).convert("RGB")
        self.photos[label] += [image] * (COCO_REPEAT_COUNT if path.name.startswith("coco-") else 1)
        mask_path = self.mask_directory / f"{path.stem}.png"
        if not mask_path.exists():
            return
        mask = np.asarray(Image.open(mask_path).convert("L").resize(image.size)) > 127
        if mask.mean() > 0.08:
            self.cutouts[label].append(create_cutout(image, mask))
        if label != "other" and mask.mean() > 0.15:
            surface = find_surface(image, mask)
            if surface is not None:
                self.surfaces.append(surface)

    def create_surface(self, size: Size) -> Image.Image:
        patch = random.choice(self.surfaces)
        side = int(min(patch.shape[:2]) * random.uniform(1, 3))
        tiles = np.pad(patch, [(0, side), (0, side), (0, 0)], mode="symmetric")
        return Image.fromarray(tiles[:side, :side]).resize(size, Image.BILINEAR)

    def create_background(self, size: Size) -> Image.Image:
        [kind] = random.choices(["surface", "studio", "scene"], weights=[50, 10, 40])
        if kind == "surface":
            return self.create_surface(size)
        if kind == "studio":
            return Image.new("L", size, random.randint(215, 255)).convert("RGB")
        scene = trim_randomly(random.choice(self.photos["other"]), 0.45).resize(size)
        scene = tint_randomly(scene) if scene.mode == "L" else scene
        return scene.filter(ImageFilter.BoxBlur(random.uniform(0, 3)))

    def create_composite(self, cutout: Image.Image) -> Image.Image:
        cutout = frame_cutout(cutout, INPUT_SIZE)
        return paste_with_shadow(cutout, self.create_background(cutout.size))

    def select_cutout(self, label: str) -> Image.Image:
        cutout = random.choice(self.cutouts[label])
        return create_pair(cutout) if label == "shoes" and has_occurred(0.3) else cutout

    def create_person(self) -> Image.Image:
        framing = random.choice(list(FRAMING_RANGES))
        crop = crop_person(random.choice(self.people), framing, INPUT_SIZE)
        if framing == "full" and has_occurred(0.4):
            return self.create_composite(create_cutout(crop.image, np.asarray(crop.labels) > 0))
        if has_occurred(0.5):
            crop.replace_parts(self.create_background(crop.image.size), "background")
        return crop.image

    def create_crop(self, label: str) -> Image.Image:
        if label == "person":
            return self.create_person()
        if label == "other" and has_occurred(0.06):
            return self.create_surface((random.randint(50, 160), random.randint(50, 160)))
        if has_occurred(COMPOSITE_PROBABILITIES.get(label, DEFAULT_COMPOSITE_PROBABILITY)):
            return self.create_composite(self.select_cutout(label))
        return trim_randomly(random.choice(self.photos[label]), 0.27 if label == "other" else 0.13)
