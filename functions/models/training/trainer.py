"""The batch format, training loop and ONNX clean-up that the training scripts share."""

import itertools
import time
from collections.abc import Callable, Sequence
from pathlib import Path

import numpy as np
import onnx
import torch
from muon import Muon
from PIL.Image import Image
from torch import Tensor, nn

WARMUP_STEP_COUNT = 50
MAX_GRADIENT_NORM = 5
WEIGHT_DECAY = 0.02
# The learning rate of Muon over that of AdamW.
MUON_RATE_RATIO = 2
LOG_INTERVAL = 100


def create_batch(images: Sequence[Image]) -> Tensor:
    """Return planar RGB values from -1 to 1."""
    pixels = torch.from_numpy(np.stack(images))
    return pixels.permute(0, 3, 1, 2) / 127.5 - 1


def is_pointwise_kernel(parameter: Tensor) -> bool:
    return parameter.shape[2:] == (1, 1)


class Optimizers:
    """Muon for the 1x1 kernels of pretrained_layers, and AdamW for all other parameters."""

    def __init__(
        self,
        pretrained_layers: nn.Module,
        pretrained_learning_rate: float,
        learning_rates_by_head: dict[nn.Module, float],
    ) -> None:
        pretrained = [value for value in pretrained_layers.parameters() if value.requires_grad]
        groups = [
            (filter(is_pointwise_kernel, pretrained), MUON_RATE_RATIO * pretrained_learning_rate),
            (itertools.filterfalse(is_pointwise_kernel, pretrained), pretrained_learning_rate),
            *((head.parameters(), rate) for head, rate in learning_rates_by_head.items()),
        ]
        kernel_group, *other_groups = [{"params": group, "peak_lr": rate} for group, rate in groups]
        self.parts = [
            Muon([kernel_group], WEIGHT_DECAY),
            torch.optim.AdamW(other_groups, weight_decay=WEIGHT_DECAY, fused=True),
        ]

    def apply_loss(self, model: nn.Module, loss: Tensor, learning_rate_factor: float) -> None:
        model.zero_grad()
        loss.backward()
        nn.utils.clip_grad_norm_(model.parameters(), MAX_GRADIENT_NORM)
        for optimizer in self.parts:
            for group in optimizer.param_groups:
                group["lr"] = group["peak_lr"] * learning_rate_factor
            optimizer.step()


def train_model(
    model: nn.Module,
    compute_loss: Callable[[], Tensor],
    duration_seconds: float,
    backbone_learning_rate: float,
    head_learning_rate: float,
) -> None:
    """Train model.backbone and model.head. The learning rates decay to 0 at duration_seconds."""
    model.to(memory_format=torch.channels_last).train()
    optimizers = Optimizers(model.backbone, backbone_learning_rate, {model.head: head_learning_rate})
    start_time = time.monotonic()
    for step in itertools.count(1):
        progress = (time.monotonic() - start_time) / duration_seconds
        if progress >= 1:
            return
        loss = compute_loss()
        optimizers.apply_loss(model, loss, min(1, step / WARMUP_STEP_COUNT) * (1 - progress) ** 0.9)
        if step % LOG_INTERVAL == 0:
            print(f"step {step}, progress {progress:.0%}, loss {loss.item():.3f}", flush=True)


def remove_empty_pad_inputs(model_path: Path) -> None:
    """ONNX Runtime fuses a Pad into the next Conv only when its constant_value input is absent."""
    model = onnx.load(model_path)
    for node in model.graph.node:
        if node.op_type == "Pad" and node.input[-1] == "":
            del node.input[-1]
    onnx.save(model, model_path)
