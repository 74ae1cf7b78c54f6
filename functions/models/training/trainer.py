"""Command line, training loop and ONNX export, shared by the parser and the classifier."""

import argparse
import itertools
import random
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


def start_run(description: str) -> argparse.Namespace:
    """Parse the command line, and seed and configure the libraries."""
    parser = argparse.ArgumentParser(description=description)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("movenet_directory", type=Path, help="holds movenet-lightning.json")
    parser.add_argument("output_path", type=Path)
    parser.add_argument("--duration-seconds", type=float, required=True)
    parser.add_argument("--thread-count", type=int, default=2)
    arguments = parser.parse_args()
    for set_seed in (random.seed, np.random.seed, torch.manual_seed):
        set_seed(0)
    torch.set_num_threads(arguments.thread_count)
    torch.set_flush_denormal(True)
    return arguments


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


def export_model(model: nn.Module, input_size: tuple[int, int], output_path: Path) -> None:
    """Write model with a softmax output. input_size is (width, height)."""
    width, height = input_size
    torch.onnx.export(
        nn.Sequential(model, nn.Softmax(dim=1)).eval(),
        (torch.zeros(1, 3, height, width),),
        output_path,
        input_names=["image"],
        output_names=["probabilities"],
        opset_version=17,
        dynamo=False,
    )
    remove_empty_pad_inputs(output_path)
