"""Cuts objects and bare surfaces out of photos, and pastes objects on backgrounds."""

import random

import numpy as np
from augmentation import Size, WornSample, has_occurred
from PIL import Image, ImageChops, ImageFilter, ImageOps
from scipy import ndimage

MIN_SURFACE_SIZE = 28


def create_cutout(image: Image.Image, mask: np.ndarray) -> Image.Image:
    alpha = Image.fromarray(mask).convert("L")
    cutout = Image.merge("RGBA", (*image.split(), alpha.filter(ImageFilter.BoxBlur(0.7))))
    return cutout.crop(alpha.getbbox())


def find_worn_cutout(sample: WornSample, label: str, min_area: int) -> Image.Image | None:
    """Return the largest piece of the class if it is large and fills much of its box."""
    components, _ = ndimage.label(np.asarray(sample.create_mask(label)))
    areas = np.bincount(components.ravel())[1:]
    if areas.max(initial=0) <= min_area:
        return None
    cutout = create_cutout(sample.image, components == areas.argmax() + 1)
    return cutout if areas.max() > 0.45 * cutout.width * cutout.height else None


def find_surface(image: Image.Image, mask: np.ndarray) -> np.ndarray | None:
    """Return the largest patch of bare floor, bed or wall that touches a corner of image."""
    occupied = ndimage.maximum_filter(mask, size=5)
    patches = []
    for turn_count in range(4):
        is_free = np.rot90(occupied, turn_count).cumsum(axis=0).cumsum(axis=1) == 0
        heights, widths = np.indices(is_free.shape)
        # The last factor prefers square patches to strips.
        scores = is_free * heights * widths * np.minimum(heights, widths)
        height, width = np.unravel_index(scores.argmax(), scores.shape)
        if min(height, width) >= MIN_SURFACE_SIZE:
            patches.append(np.rot90(image, turn_count)[:height, :width])
    return max(patches, key=np.size, default=None)


def create_pair(shoe: Image.Image) -> Image.Image:
    """Return shoe beside its mirror image or its copy, overlapping or apart."""
    left, top = int(shoe.width * random.uniform(0.4, 1.3)), random.randint(0, shoe.height // 3)
    pair = Image.new("RGBA", (shoe.width + left, shoe.height + top))
    pair.alpha_composite(ImageOps.mirror(shoe) if has_occurred(0.6) else shoe)
    pair.alpha_composite(shoe, (left, top))
    return pair


def frame_cutout(cutout: Image.Image, max_size: Size) -> Image.Image:
    """Return cutout, stretched, with the margins of a subject's crop or of a whole photo."""
    size = np.multiply(cutout.size, (random.uniform(0.85, 1.15), 1))
    margin_range = (0.1, 0.45) if has_occurred(0.25) else (0.01, 0.12)
    margins = np.random.uniform(*margin_range, (2, 2)) * (size + size.max()) / 2
    scale = min(max_size / (size + margins.sum(axis=0)))
    resized = cutout.resize(np.ceil(size * scale).astype(int).tolist(), Image.BILINEAR)
    return ImageOps.expand(resized, tuple((margins.ravel() * scale).astype(int).tolist()))


def paste_with_shadow(cutout: Image.Image, background: Image.Image) -> Image.Image:
    """Paste cutout on background, which has the same size."""
    opacity = random.uniform(0, 0.7)
    shadow = ImageChops.offset(cutout.getchannel("A"), random.randint(-5, 5), random.randint(-1, 6))
    shadow = shadow.filter(ImageFilter.BoxBlur(random.randint(1, 6)))
    background.paste("black", mask=shadow.point(lambda alpha: int(alpha * opacity)))
    background.paste(cutout, mask=cutout)
    return background
