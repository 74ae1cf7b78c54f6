"""The batch format, training loop and ONNX clean-up that the training scripts share."""

import itertools
import random
import time
from collections.abc import Callable, Sequence
from pathlib import Path
from typing import NamedTuple

import numpy as np
import onnx
import torch
from muon import Muon
from PIL.Image import Image
from torch import Tensor, nn
from torch.optim import Optimizer

MAX_GRADIENT_NORM = 5
WEIGHT_DECAY = 0.02
# The learning rate of Muon over that of AdamW.
MUON_RATE_RATIO = 2
LOG_INTERVAL = 100
CHECKPOINT_INTERVAL_SECONDS = 300


class Schedule(NamedTuple):
    """Learning rates rise for warmup_step_count steps and decay to 0 at duration_seconds."""

    duration_seconds: float
    warmup_step_count: int = 50
    decay_exponent: float = 0.9


def configure_process() -> None:
    """Seed every random number generator, and limit torch to one thread."""
    for set_seed in (random.seed, np.random.seed, torch.manual_seed):
        set_seed(0)
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)


def create_batch(images: Sequence[Image]) -> Tensor:
    """Return planar RGB values from -1 to 1."""
    pixels = torch.from_numpy(np.stack(images))
    return pixels.permute(0, 3, 1, 2) / 127.5 - 1


def is_pointwise_kernel(parameter: Tensor) -> bool:
    return parameter.shape[2:] == (1, 1)


def create_optimizers(
    pretrained_layers: nn.Module,
    pretrained_learning_rate: float,
    learning_rates_by_head: dict[nn.Module, float],
) -> list[Optimizer]:
    """Return Muon for the 1x1 kernels of pretrained_layers, and AdamW for all other parameters."""
    pretrained = [value for value in pretrained_layers.parameters() if value.requires_grad]
    groups = [
        (filter(is_pointwise_kernel, pretrained), MUON_RATE_RATIO * pretrained_learning_rate),
        (itertools.filterfalse(is_pointwise_kernel, pretrained), pretrained_learning_rate),
        *((head.parameters(), rate) for head, rate in learning_rates_by_head.items()),
    ]
    kernel_group, *other_groups = [{"params": group, "peak_lr": rate} for group, rate in groups]
    return [
        Muon([kernel_group], WEIGHT_DECAY),
        torch.optim.AdamW(other_groups, weight_decay=WEIGHT_DECAY, fused=True),
    ]


def apply_loss(
    model: nn.Module, optimizers: list[Optimizer], loss: Tensor, learning_rate_factor: float
) -> None:
    """Take one step, at learning_rate_factor times the peak_lr of each parameter group."""
    model.zero_grad()
    loss.backward()
    nn.utils.clip_grad_norm_(model.parameters(), MAX_GRADIENT_NORM)
    for optimizer in optimizers:
        for group in optimizer.param_groups:
            group["lr"] = group["peak_lr"] * learning_rate_factor
        optimizer.step()


def train_model(
    model: nn.Module,
    optimizers: list[Optimizer],
    schedule: Schedule,
    compute_loss: Callable[[], Tensor],
    export_model: Callable[[], None],
) -> None:
    """Train model. export_model runs every CHECKPOINT_INTERVAL_SECONDS and after the last step."""
    model.to(memory_format=torch.channels_last).train()
    start_time = checkpoint_time = time.monotonic()
    for step in itertools.count(1):
        progress = (time.monotonic() - start_time) / schedule.duration_seconds
        if progress >= 1:
            break
        warmup = min(1, step / schedule.warmup_step_count)
        loss = compute_loss()
        apply_loss(model, optimizers, loss, warmup * (1 - progress) ** schedule.decay_exponent)
        if step % LOG_INTERVAL == 0:
            print(f"step {step}, progress {progress:.0%}, loss {loss.item():.3f}", flush=True)
        if time.monotonic() - checkpoint_time > CHECKPOINT_INTERVAL_SECONDS:
            export_model()
            checkpoint_time = time.monotonic()
    export_model()


def remove_empty_pad_inputs(model_path: Path) -> None:
    """ONNX Runtime fuses a Pad into the next Conv only when its constant_value input is absent."""
    model = onnx.load(model_path)
    for node in model.graph.node:
        if node.op_type == "Pad" and node.input[-1] == "":
            del node.input[-1]
    onnx.save(model, model_path)
