"""The batch format, training loop and ONNX clean-up that the training scripts share."""

import itertools
import time
from collections.abc import Callable, Sequence
from pathlib import Path

import numpy as np
import onnx
import torch
from PIL.Image import Image
from torch import Tensor, nn

WARMUP_STEP_COUNT = 20
MAX_GRADIENT_NORM = 5
LOG_INTERVAL = 100


def create_batch(images: Sequence[Image]) -> Tensor:
    """Return planar RGB values from -1 to 1."""
    pixels = torch.from_numpy(np.stack(images))
    return pixels.permute(0, 3, 1, 2) / 127.5 - 1


def train_model(
    model: nn.Module,
    compute_loss: Callable[[], Tensor],
    duration_seconds: float,
    backbone_learning_rate: float,
    head_learning_rate: float,
) -> None:
    """Train model.backbone and model.head. The learning rates decay to 0 at duration_seconds."""
    model.to(memory_format=torch.channels_last).train()
    optimizer = torch.optim.AdamW(
        [
            {"params": model.backbone.parameters(), "peak_lr": backbone_learning_rate},
            {"params": model.head.parameters(), "peak_lr": head_learning_rate},
        ]
    )
    start_time = time.monotonic()
    for step in itertools.count(1):
        progress = (time.monotonic() - start_time) / duration_seconds
        if progress >= 1:
            return
        for group in optimizer.param_groups:
            group["lr"] = (
                group["peak_lr"] * min(1, step / WARMUP_STEP_COUNT) * (1 - progress) ** 0.9
            )
        optimizer.zero_grad()
        loss = compute_loss()
        loss.backward()
        nn.utils.clip_grad_norm_(model.parameters(), MAX_GRADIENT_NORM)
        optimizer.step()
        if step % LOG_INTERVAL == 0:
            print(f"step {step}, progress {progress:.0%}, loss {loss.item():.3f}", flush=True)


def remove_empty_pad_inputs(model_path: Path) -> None:
    """ONNX Runtime fuses a Pad into the next Conv only when its constant_value input is absent."""
    model = onnx.load(model_path)
    for node in model.graph.node:
        if node.op_type == "Pad" and node.input[-1] == "":
            del node.input[-1]
    onnx.save(model, model_path)
