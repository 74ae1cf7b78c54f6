"""Random training samples for the person parser."""

import random

import numpy as np
from augmentation import (
    LETTERBOX_COLOR,
    Size,
    WornSample,
    crop_person,
    has_occurred,
    jitter_exposure,
)
from labels import PARSER_LABELS
from PIL import Image, ImageDraw, ImageEnhance, ImageOps

INPUT_SIZE = (192, 352)
# The loss is computed at half of the input's resolution.
TARGET_SIZE = (96, 176)
FRAME_COLORS = [(15, 15, 15), (60, 35, 25), (90, 80, 70), (170, 160, 150)]
MIN_FACE_SIZE = 24
SUPERSAMPLING_FACTOR = 2


def create_background(samples: list[WornSample], size: Size) -> Image.Image:
    """Return the street beside another person, or blocks of random colour."""
    sample = random.choice(samples)
    free_width = sample.labels.getbbox()[0]
    if free_width > 60 and has_occurred(0.5):
        top = random.randrange(sample.image.height // 2)
        bottom = min(sample.image.height, top + 2 * free_width)
        return sample.image.crop((0, top, free_width, bottom)).resize(size, Image.BILINEAR)
    grid = (random.randint(1, 5), random.randint(1, 8))
    base_color = np.random.normal(random.uniform(20, 235), 30, 3)
    shading = np.random.normal(0, 30, (*grid, 1))
    tint = np.random.normal(0, random.uniform(0, 40), (*grid, 3))
    blocks = Image.fromarray((base_color + shading + tint).clip(0, 255).astype(np.uint8))
    return blocks.resize(size, random.choice([Image.NEAREST, Image.BILINEAR]))


def find_eye_line(sample: WornSample) -> tuple[float, int, int] | None:
    """Return (centre column, row, width) of the darkest row in the upper half of the face."""
    face = np.asarray(sample.create_mask("face")) > 0
    face_rows = np.flatnonzero(face.any(axis=1))
    if len(face_rows) < MIN_FACE_SIZE:
        return None
    rows = face_rows[int(0.28 * len(face_rows)) : int(0.52 * len(face_rows))]
    luminance = np.asarray(sample.image.convert("L"))
    eye_row = min(rows, key=lambda row: luminance[row, face[row]].mean())
    columns = np.flatnonzero(face[eye_row])
    return (columns.mean(), eye_row, len(columns)) if len(columns) >= MIN_FACE_SIZE else None


def draw_glasses(sample: WornSample) -> None:
    """Add glasses with clear lenses, because the photos show mostly sunglasses."""
    eye_line = find_eye_line(sample)
    if eye_line is None or sample.create_mask("glasses").getbbox():
        return
    center, eye_row, width = (SUPERSAMPLING_FACTOR * value for value in eye_line)
    half_height = random.uniform(0.1, 0.17) * width
    top = eye_row + 0.04 * width - half_height
    corner_radius = int(random.uniform(0.4, 0.9) * half_height)
    line_width = max(1, round(random.uniform(0.008, 0.04) * width))

    def create_layer(lens_opacity: int, frame_opacity: int) -> Image.Image:
        layer = Image.new("L", [SUPERSAMPLING_FACTOR * side for side in sample.image.size])
        canvas = ImageDraw.Draw(layer)
        bridge_row = top + half_height / 2
        bridge = (center - 0.54 * width, bridge_row, center + 0.54 * width, bridge_row)
        canvas.line(bridge, frame_opacity, line_width)
        for left in (center - 0.45 * width, center + 0.06 * width):
            lens = [int(edge) for edge in (left, top, left + 0.39 * width, top + 2 * half_height)]
            canvas.rounded_rectangle(lens, corner_radius, lens_opacity, frame_opacity, line_width)
        return layer

    frame = create_layer(random.randint(0, 30), random.randint(140, 255))
    sample.image.paste(random.choice(FRAME_COLORS), mask=frame.reduce(SUPERSAMPLING_FACTOR))
    area = create_layer(255, 255).resize(sample.labels.size, Image.NEAREST)
    sample.labels.paste(PARSER_LABELS.index("glasses"), mask=area)


def create_sample(samples: list[WornSample], framing: str) -> WornSample:
    """Return a letterboxed image of INPUT_SIZE with labels of TARGET_SIZE."""
    crop = crop_person(random.choice(samples), framing, INPUT_SIZE)
    if framing == "head":
        crop.image = ImageEnhance.Sharpness(crop.image).enhance(random.uniform(1, 4))
        if has_occurred(0.35):
            draw_glasses(crop)
    if has_occurred(0.2 if framing == "full" else 0.6):
        crop.replace_parts(create_background(samples, crop.image.size), "background")

    image, labels = jitter_exposure(crop.image), crop.labels
    if has_occurred(0.5):
        image, labels = ImageOps.mirror(image), ImageOps.mirror(labels)
    if has_occurred(0.5):
        angle = random.gauss(0, 6 if framing == "head" else 3)
        image = image.rotate(angle, Image.BILINEAR, fillcolor=LETTERBOX_COLOR)
        labels = labels.rotate(angle)
    return WornSample(
        ImageOps.pad(image, INPUT_SIZE, color=LETTERBOX_COLOR),
        ImageOps.pad(labels, INPUT_SIZE, Image.NEAREST).resize(TARGET_SIZE, Image.NEAREST),
    )
