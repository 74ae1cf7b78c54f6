"""Simulates phone photos: detector error, tight framing, exposure, colour cast, blur and noise."""

import math
import random

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from faces.face_canvas import CANVAS_SIDE
from faces.face_network import INPUT_SIZE_PX, create_sampling_grid, sample_canvases

SAMPLING_GRID = create_sampling_grid()
TIGHT_FRAMING_PROBABILITY = 0.2
BLUR_PROBABILITY = 0.25
# Of canvas values from -1 to 1. The padding keeps its colour, as it does in a real canvas.
MAX_PADDING_DEVIATION = 0.005


def create_random_grid() -> Tensor:
    angle, scale = random.gauss(0, 0.09), math.exp(random.gauss(0, 0.07))
    cosine, sine = scale * math.cos(angle), scale * math.sin(angle)
    width_scale = random.choice([-1, 1]) * math.exp(random.gauss(0, 0.03))
    matrix = torch.tensor([[cosine * width_scale, sine], [-sine * width_scale, cosine]])
    return SAMPLING_GRID @ matrix + torch.randn(2) * 0.025


def find_cropped_pixels(grid: Tensor) -> Tensor:
    """Return the mask of the pixels outside a random frame close to the head."""
    left, top, right, bottom = np.random.uniform([0.7, 0.8, 0.7, 0.9], 1.4) * 2 / CANVAS_SIDE
    x, y = grid.unbind(3)
    return ((x < -left) | (x > right) | (y < -top) | (y > bottom))[None]


def vary_colors(image: Tensor) -> Tensor:
    warmth, tint = random.gauss(0.01, 0.05), random.gauss(0, 0.015)
    gains = math.exp(random.gauss(-0.04, 0.13)) * torch.tensor([warmth, tint, -warmth]).exp()
    values = ((image + 1) / 2).clamp(min=0) ** math.exp(random.gauss(0, 0.09))
    values = torch.lerp(values.mean(1, keepdim=True), values, random.uniform(0.75, 1.2))
    values = values * gains.view(3, 1, 1) + torch.randn_like(values[:, :1]) * random.random() * 0.02
    return values.clamp(0, 1) * 2 - 1


def augment_canvas(canvas: np.ndarray) -> Tensor:
    """Return a randomly altered network input, with a batch dimension of 1."""
    grid = create_random_grid()
    image = sample_canvases(torch.tensor(canvas).permute(2, 0, 1)[None] / 127.5 - 1, grid)
    is_padding = image.abs().amax(1, keepdim=True) < MAX_PADDING_DEVIATION
    if random.random() < TIGHT_FRAMING_PROBABILITY:
        is_padding |= find_cropped_pixels(grid)
    if random.random() < BLUR_PROBABILITY:
        for size in (random.randint(70, 130), INPUT_SIZE_PX):
            image = functional.interpolate(image, size, mode="bilinear")
    return vary_colors(image).masked_fill(is_padding, 0)
