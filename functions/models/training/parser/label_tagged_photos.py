"""Write worn/tagged: pseudo-labels for the CCP photos that have only a list of garments.

A trained parser segments each photo, restricted to the parts and types that its tags name.
"""

import argparse
from pathlib import Path

import numpy as np
import torch
from PIL import Image, ImageOps
from scipy import ndimage
from scipy.io import loadmat
from torch import Tensor
from torch.nn import functional
from trainer import create_batch

from .classes import CCP_NAMES_BY_TYPE, UNKNOWN_TYPE, Part
from .network import Parser, average_mirrored_logits
from .prepare_worn import CCP_NAMES_BY_PART, correct_labels, read_label_table

# CCP's photos are about 550 by 830 px, with the person in the middle.
LABEL_SIZE = (224, 448)
# These repeat outfits of the validation and test splits.
EXCLUDED_NAMES = {"1074", "1456", "1691"}
UNTAGGED_PARTS = [Part.BACKGROUND, Part.SKIN, Part.FACE, Part.HAIR]
# The minimum area of a tagged part, as a fraction of the person's area.
MIN_AREA_FRACTIONS = {
    Part.TOP: 0.02,
    Part.OUTER: 0.1,
    Part.PANTS: 0.05,
    Part.SKIRT: 0.06,
    Part.DRESS: 0.1,
    Part.BAG: 0.015,
    Part.HAT: 0.005,
}
MAX_LOGIT_OFFSET = 4


def select_parts(logits: np.ndarray, tagged_parts: list[int]) -> np.ndarray | None:
    """Raise the logits of tagged parts until each has its minimum area, or return None."""
    parts = np.union1d(tagged_parts, UNTAGGED_PARTS).astype(np.uint8)
    logits = logits[parts]
    min_fractions = np.array([MIN_AREA_FRACTIONS.get(part, 0) for part in parts])
    for _ in range(MAX_LOGIT_OFFSET + 1):
        indices = logits.argmax(axis=0)
        areas = np.bincount(indices.ravel(), minlength=len(parts))
        is_too_small = areas < min_fractions * areas[1:].sum()
        if not is_too_small.any():
            return parts[indices]
        logits[is_too_small] += 1
    return None


def remove_bystanders(parts: np.ndarray) -> None:
    """Keep, in place, only the largest group of nearly connected pixels."""
    components, _ = ndimage.label(ndimage.maximum_filter(parts > 0, 7))
    parts[components != np.bincount(components[parts > 0]).argmax()] = Part.BACKGROUND


def select_types(
    logits: np.ndarray, parts: np.ndarray, tagged_parts: np.ndarray, tagged_types: np.ndarray
) -> np.ndarray:
    """Return, for each pixel, the likeliest of the tagged types of its part."""
    types = np.full_like(parts, UNKNOWN_TYPE)
    for part in np.unique(tagged_parts):
        candidates = tagged_types[(tagged_parts == part) & (tagged_types != UNKNOWN_TYPE)]
        if len(candidates) > 0:
            mask = parts == part
            types[mask] = candidates[logits[candidates][:, mask].argmax(axis=0)]
    return types


def upsample_logits(logits: Tensor) -> np.ndarray:
    return functional.interpolate(logits, scale_factor=4, mode="bilinear")[0].contiguous().numpy()


def main() -> None:
    argument_parser = argparse.ArgumentParser(description=__doc__)
    argument_parser.add_argument("source_directory", type=Path)
    argument_parser.add_argument("model_path", type=Path)
    argument_parser.add_argument("data_directory", type=Path)
    arguments = argument_parser.parse_args()
    source_directory = arguments.source_directory
    output_directory = arguments.data_directory / "worn/tagged"
    output_directory.mkdir(parents=True, exist_ok=True)
    part_table = read_label_table(source_directory, CCP_NAMES_BY_PART)
    type_table = read_label_table(source_directory, dict(enumerate(CCP_NAMES_BY_TYPE.values())))
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    torch.set_grad_enabled(False)
    parser = Parser(arguments.model_path).to(memory_format=torch.channels_last).eval()

    for path in sorted((source_directory / "annotations/image-level").glob("*.mat")):
        tags = loadmat(path)["tags"].ravel()
        photo = Image.open(source_directory / f"photos/{path.stem}.jpg").convert("RGB")
        batch = create_batch([ImageOps.fit(photo, LABEL_SIZE, Image.BILINEAR)])
        part_logits, type_logits, _ = map(upsample_logits, average_mirrored_logits(parser, batch))
        parts = select_parts(part_logits, part_table[tags].tolist())
        if parts is None or path.stem in EXCLUDED_NAMES:
            continue
        remove_bystanders(parts)
        types = select_types(type_logits, parts, part_table[tags], type_table[tags])
        correct_labels(parts)
        size = (photo.height * LABEL_SIZE[0] // LABEL_SIZE[1], photo.height)
        ImageOps.fit(photo, size).save(output_directory / f"{path.stem}.jpg", quality=95)
        for labels, suffix in ((parts, "png"), (types, "types.png")):
            image = Image.fromarray(labels).resize(size, Image.NEAREST)
            image.save(output_directory / f"{path.stem}.{suffix}")


if __name__ == "__main__":
    main()
