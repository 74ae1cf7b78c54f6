"""Random edits that turn street-style outfits into everyday ones."""

import random

import numpy as np
from PIL import Image
from scipy import ndimage

from .classes import TYPE_NAMES, Part
from .figure import Figure, has_occurred

HIP_POSITION = 0.52
MAX_JUMPER_HEM_POSITION = 0.6


def create_fabric(figure: Figure, fabric_photos: list[Image.Image]) -> np.ndarray:
    """Return the middle of a flat garment's photo, tiled over the figure, or one colour."""
    if has_occurred(0.35):
        color = np.random.normal(random.uniform(20, 220), random.uniform(0, 60), 3)
        return np.broadcast_to(color.clip(10, 245), figure.pixels.shape)
    side = max(8, int(figure.body_height * random.uniform(0.12, 0.25)))
    tile = np.asarray(random.choice(fabric_photos).resize((side, side), Image.BILINEAR))
    height, width = figure.parts.shape
    padding = ((side, height), (side, width), (0, 0))
    top, left = np.random.randint(0, side, 2)
    return np.pad(tile, padding, "symmetric")[top : top + height, left : left + width]


def paint_fabric(figure: Figure, mask: np.ndarray, fabric: np.ndarray, blur: int = 1) -> None:
    """Cover mask with fabric, keeping the folds that survive a box filter of side blur."""
    luminance = figure.pixels.mean(axis=2) + 25
    shading = np.ones_like(luminance)
    for part in np.unique(figure.parts[mask]):
        part_mask = mask & (figure.parts == part)
        shading[part_mask] = luminance[part_mask] / np.median(luminance[part_mask])
    shading = ndimage.uniform_filter(shading.clip(0.55, 1.35), blur)
    figure.blend_pixels(mask, fabric * shading[..., None])


def replace_fabrics(figure: Figure, fabric_photos: list[Image.Image]) -> None:
    for part in (Part.TOP, Part.OUTER, Part.PANTS, Part.SKIRT, Part.DRESS):
        mask = figure.parts == part
        if mask.any() and has_occurred(0.25):
            blur = 1 if part == Part.OUTER else random.choice([1, 3, 5])
            paint_fabric(figure, mask, create_fabric(figure, fabric_photos), blur)
            is_jeans = mask & (figure.types == TYPE_NAMES.index("jeans"))
            figure.set_labels(is_jeans, part, TYPE_NAMES.index("trousers"))


def convert_jacket_to_jumper(figure: Figure, fabric_photos: list[Image.Image]) -> None:
    """Cover a short outer layer and its top with one fabric, which hides the front opening."""
    outer = figure.parts == Part.OUTER
    if not outer.any() or Part.DRESS in figure.parts:
        return
    hem_position = figure.positions[outer.any(axis=1)].max()
    if hem_position > MAX_JUMPER_HEM_POSITION:
        return
    is_inside = np.maximum.accumulate(outer, 1) & np.maximum.accumulate(outer[:, ::-1], 1)[:, ::-1]
    is_covered = figure.create_mask(Part.ACCESSORY, Part.PANTS, Part.SKIRT) & is_inside
    mask = outer | (figure.parts == Part.TOP) | is_covered
    paint_fabric(figure, mask, create_fabric(figure, fabric_photos), blur=13)
    figure.set_labels(mask, Part.TOP, TYPE_NAMES.index("sweater"))


def convert_separates_to_dress(figure: Figure, fabric_photos: list[Image.Image]) -> None:
    if Part.SKIRT in figure.parts or Part.DRESS in figure.parts:
        mask = figure.create_mask(Part.TOP, Part.OUTER, Part.SKIRT, Part.DRESS)
        blur = 13 if Part.OUTER in figure.parts else 5
        paint_fabric(figure, mask, create_fabric(figure, fabric_photos), blur)
        figure.set_labels(mask, Part.DRESS, TYPE_NAMES.index("dress"))


def add_tights(figure: Figure) -> None:
    """Darken the bare legs below the lowest hem."""
    covered_rows = figure.create_mask(Part.SKIRT, Part.DRESS, Part.PANTS).any(axis=1)
    if not covered_rows.any():
        return
    hem_position = figure.positions[covered_rows].max()
    legs = (figure.parts == Part.SKIN) & (figure.positions > max(0.56, hem_position - 0.04))
    if hem_position < 0.82 and legs.any():
        paint_fabric(figure, legs, np.random.normal(random.uniform(15, 60), 5, 3))
        figure.set_labels(legs, Part.LEGWEAR)


def extend_parts(figure: Figure, source: np.ndarray, target: np.ndarray) -> None:
    """Fill target with the pixels and labels of source, mirrored at the nearest edge."""
    nearest = ndimage.distance_transform_edt(~source, return_distances=False, return_indices=True)
    edge = tuple(indices[target] for indices in nearest)
    mirrored = tuple(
        (2 * edge_indices - indices).clip(0, size - 1)
        for edge_indices, indices, size in zip(edge, np.nonzero(target), source.shape)
    )
    is_same_part = figure.parts[mirrored] == figure.parts[edge]
    origin = tuple(np.where(is_same_part, *pair) for pair in zip(mirrored, edge))
    for values in (figure.pixels, figure.parts, figure.types):
        values[target] = values[origin]


def widen_trousers(figure: Figure) -> None:
    trousers = ndimage.binary_erosion(figure.parts == Part.PANTS)
    if not trousers.any():
        return
    width = max(3, int(figure.body_height * random.uniform(0.02, 0.07)))
    widened = ndimage.maximum_filter1d(trousers, width, axis=1)
    target = widened & (figure.parts == Part.BACKGROUND) & (figure.positions > HIP_POSITION)
    extend_parts(figure, trousers, target)
    is_leggings = figure.types == TYPE_NAMES.index("leggings")
    figure.set_labels(is_leggings, Part.PANTS, TYPE_NAMES.index("trousers"))


def remove_bag(figure: Figure) -> None:
    """Most street-style photos show a bag, and most photos taken at home do not."""
    bag = figure.parts == Part.BAG
    if bag.any():
        target = ndimage.binary_dilation(bag, iterations=2)
        extend_parts(figure, ~target, target)


def paste_bag(figure: Figure, source: Figure) -> None:
    """Copy the bag of source to the same position on the body, at a random size and tint."""
    bag = source.parts == Part.BAG
    [box] = ndimage.find_objects(bag.astype(np.uint8)) or [None]
    if box is None:
        return
    scale = random.uniform(0.7, 1.15) * figure.body_height / source.body_height
    mask = ndimage.zoom(bag[box], scale, order=0)
    pixels = ndimage.zoom(source.pixels[box], (scale, scale, 1), order=0)
    top = int((source.positions[box[0].start, 0] - figure.positions[0, 0]) * figure.body_height)
    left = int(box[1].start / source.parts.shape[1] * figure.parts.shape[1])
    rows, columns = np.nonzero(mask)
    height, width = figure.parts.shape
    is_visible = (rows + top >= 0) & (rows + top < height) & (columns + left < width)
    rows, columns = rows[is_visible], columns[is_visible]
    target = (rows + top, columns + left)
    figure.pixels[target] = pixels[rows, columns] * np.random.uniform(0.75, 1.25, 3)
    figure.set_labels(target, Part.BAG)


def shorten_trousers(figure: Figure) -> None:
    """Cut trousers off near the knee, above bare legs in the colour of the face."""
    face = figure.parts == Part.FACE
    trousers = figure.parts == Part.PANTS
    lower_legs = trousers & (figure.positions > random.uniform(0.62, 0.78))
    if not face.any() or figure.positions[trousers.any(axis=1)].max(initial=0) < 0.85:
        return
    bare_legs = lower_legs & ndimage.minimum_filter1d(trousers, 3, axis=1)
    paint_fabric(figure, bare_legs, np.percentile(figure.pixels[face], 65, axis=0), blur=7)
    figure.set_labels(trousers, Part.PANTS, TYPE_NAMES.index("shorts"))
    figure.set_labels(lower_legs, Part.BACKGROUND)
    figure.set_labels(bare_legs, Part.SKIN)


def vary_skin_and_hair(figure: Figure) -> None:
    """Darken the skin, or make it as pale as it is in the daylight from a window."""
    skin = figure.create_mask(Part.SKIN, Part.FACE)
    grey = figure.pixels.mean(axis=2, keepdims=True)
    if has_occurred(0.3):
        darkened = figure.pixels * random.uniform(0.4, 0.9) * np.array([1, 0.92, 0.86])
        figure.blend_pixels(skin, darkened)
    elif has_occurred(0.5):
        pale = grey + random.uniform(0.1, 0.6) * (figure.pixels - grey)
        tint = np.array([1, 1, 1]) + random.uniform(0, 0.08) * np.array([0.3, 0, 1])
        figure.blend_pixels(skin, (pale * random.uniform(0.7, 1) + random.uniform(10, 60)) * tint)
    if has_occurred(0.15):
        figure.blend_pixels(figure.parts == Part.HAIR, grey + random.uniform(20, 130))


def edit_garments(figure: Figure, fabric_photos: list[Image.Image]) -> None:
    replace_fabrics(figure, fabric_photos)
    if has_occurred(0.3):
        convert_jacket_to_jumper(figure, fabric_photos)
    if has_occurred(0.15):
        convert_separates_to_dress(figure, fabric_photos)
    if has_occurred(0.22):
        add_tights(figure)
    if has_occurred(0.3):
        widen_trousers(figure)
    if has_occurred(0.15):
        shorten_trousers(figure)
    vary_skin_and_hair(figure)
