"""MobileNetV2 with the weights of MoveNet Lightning, read from its TensorFlow.js files."""

import json
import math
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

BLOCK_COUNT = 16
DOWNSAMPLING_BLOCKS = {1, 3, 6, 13}
FROZEN_STAGE_COUNT = 5
# Smaller constants of the graph are shapes and preprocessing factors, not weights.
MIN_WEIGHT_SIZE = 9

# A kernel in TensorFlow's layout, and its bias.
Layer = tuple[Tensor, Tensor]


def read_constants(graph: dict, directory: Path) -> dict[str, np.ndarray]:
    """Decode the graph's weight files into arrays by node name."""
    constants = {}
    for group in graph["weightsManifest"]:
        data = b"".join((directory / name).read_bytes() for name in group["paths"])
        offset = 0
        for entry in group["weights"]:
            dtype = entry.get("quantization", entry)["dtype"]
            values = np.frombuffer(data, dtype, math.prod(entry["shape"]), offset)
            constants[entry["name"]] = values.reshape(entry["shape"])
            offset += values.nbytes
    return constants


def read_layers(directory: Path) -> list[Layer]:
    """Return the backbone's convolutions in execution order."""
    graph = json.loads((directory / "movenet-lightning.json").read_text())
    constants = read_constants(graph, directory)
    inputs_by_node = {
        node["name"]: node.get("input", []) for node in graph["modelTopology"]["node"]
    }
    last_node = next(name for name in inputs_by_node if name.endswith("out_relu/Relu6"))
    weights: list[Tensor] = []

    def collect_weights(node_name: str) -> None:
        input_names = inputs_by_node.pop(node_name, [])
        for name in input_names:
            collect_weights(name)
        for name in input_names:
            if name in constants and constants[name].size >= MIN_WEIGHT_SIZE:
                weights.append(torch.from_numpy(constants[name].astype(np.float32)))

    collect_weights(last_node)
    return list(zip(weights[::2], weights[1::2]))


class PretrainedConvolution(nn.Module):
    """Trains a unit-norm kernel times a fixed scale.

    Batch normalisation is folded into MoveNet's kernels, so their norms differ too much for one
    learning rate.
    """

    def __init__(self, layer: Layer, stride: int = 1) -> None:
        super().__init__()
        kernel, bias = layer
        is_depthwise = kernel.shape[3] == 1
        kernel = kernel.permute(2, 3, 0, 1) if is_depthwise else kernel.permute(3, 2, 0, 1)
        scale = torch.linalg.vector_norm(kernel, dim=(1, 2, 3), keepdim=True).clamp(min=1e-6)
        self.register_buffer("scale", scale)
        self.unit_kernel = nn.Parameter((kernel / scale).contiguous())
        self.bias = nn.Parameter(bias)
        self.stride = stride
        self.group_count = len(kernel) if is_depthwise else 1

    def forward(self, features: Tensor) -> Tensor:
        kernel = self.unit_kernel * self.scale
        padding = kernel.shape[2] // 2
        if self.stride == 2:
            # TensorFlow's "same" padding adds only a last row and column at stride 2.
            features, padding = functional.pad(features, (0, 1, 0, 1)), 0
        return functional.conv2d(
            features, kernel, self.bias, self.stride, padding, 1, self.group_count
        )


class Bottleneck(nn.Module):
    """Three convolutions, with a residual connection when the shape does not change."""

    def __init__(self, layers: list[Layer], strides: tuple[int, int] = (1, 1)) -> None:
        super().__init__()
        self.convolutions = nn.Sequential(
            PretrainedConvolution(layers[0], strides[0]),
            nn.ReLU6(inplace=True),
            PretrainedConvolution(layers[1], strides[1]),
            nn.ReLU6(inplace=True),
            PretrainedConvolution(layers[2]),
        )
        input_channel_count, output_channel_count = layers[0][0].shape[2], layers[2][0].shape[3]
        self.has_residual = strides == (1, 1) and input_channel_count == output_channel_count

    def forward(self, features: Tensor) -> Tensor:
        output = self.convolutions(features)
        return output + features if self.has_residual else output


def create_head_layer(
    input_channel_count: int, output_channel_count: int, kernel_size: int = 1, group_count: int = 1
) -> nn.Sequential:
    """Return an untrained convolution with batch normalisation and ReLU."""
    convolution = nn.Conv2d(
        input_channel_count,
        output_channel_count,
        kernel_size,
        padding=kernel_size // 2,
        groups=group_count,
        bias=False,
    )
    return nn.Sequential(convolution, nn.BatchNorm2d(output_channel_count), nn.ReLU(inplace=True))


def upsample_features(features: Tensor, factor: int = 2) -> Tensor:
    return functional.interpolate(features, scale_factor=factor, mode="bilinear")
