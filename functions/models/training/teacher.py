"""EfficientNet-Lite4, which supplies training targets. Its weights are not part of the project."""

from pathlib import Path

import numpy as np
import onnxruntime
import torch
from PIL import Image
from torch import Tensor
from torch.nn import functional

SIZE_MULTIPLE = 32
MAX_ASPECT_RATIO = 3


def create_session(model_path: Path) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    return onnxruntime.InferenceSession(model_path, options)


def resize_to_area(image: Image.Image, side_length: int) -> Image.Image:
    """Return image with about side_length squared pixels and sides that are multiples of 32."""
    ratio = np.clip(image.width / image.height, 1 / MAX_ASPECT_RATIO, MAX_ASPECT_RATIO) ** 0.5
    lengths = (side_length * ratio, side_length / ratio)
    size = [SIZE_MULTIPLE * round(length / SIZE_MULTIPLE) for length in lengths]
    return image.resize(size, Image.BICUBIC)


class Teacher:
    """Runs efficientnet-lite4.onnx of teacher_directory on one thread."""

    def __init__(self, teacher_directory: Path) -> None:
        self.session = create_session(teacher_directory / "efficientnet-lite4.onnx")

    def compute_outputs(
        self, image: Image.Image, output_names: list[str], side_length: int = 224
    ) -> list[np.ndarray]:
        """Return any of embedding, stride4, stride8, stride16 and stride32 for an RGB image."""
        pixels = np.asarray(resize_to_area(image, side_length), np.float32)
        planes = ((pixels - 127) / 128).transpose(2, 0, 1)
        return [output[0] for output in self.session.run(output_names, {"image": planes[None]})]

    def compute_embedding(self, image: Image.Image, side_length: int = 224) -> np.ndarray:
        """Return the 1,280 pooled features of an RGB image."""
        return self.compute_outputs(image, ["embedding"], side_length)[0]


def compute_embedding_targets(embeddings: np.ndarray, dimension_count: int) -> Tensor:
    """Return the first dimension_count principal components of each row of embeddings.

    The square root keeps a few large activations from dominating the components.
    """
    values = torch.from_numpy(embeddings).float().sqrt()
    values -= values.mean(0)
    return values @ torch.linalg.eigh(values.T @ values).eigenvectors[:, -dimension_count:]


def compute_embedding_loss(projections: Tensor, targets: Tensor) -> Tensor:
    """Return the mean cosine distance between the student's projections and targets."""
    return 1 - functional.cosine_similarity(projections, targets).mean()
