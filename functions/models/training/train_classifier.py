"""Train object-classifier.onnx on garments/train, other/train, objects/train and worn/train."""

import random
from collections import OrderedDict

import torch
from backbone import create_head_layer, load_backbone
from classifier_samples import INPUT_SIZE, TrainingSet, augment_crop
from labels import CLASSIFIER_LABELS
from torch import Tensor, nn
from torch.nn import functional
from trainer import create_batch, export_model, start_run, train_model

BATCH_SIZE = 20
SAMPLING_WEIGHTS = {
    "dress": 6,
    "hat": 5,
    "longsleeve": 9,
    "outwear": 6,
    "pants": 6,
    "shirt": 6,
    "shoes": 9,
    "shorts": 5,
    "skirt": 4,
    "t-shirt": 10,
    "bag": 6,
    "person": 12,
    "other": 30,
}


def create_classifier(backbone: nn.Sequential) -> nn.Sequential:
    head = nn.Sequential(
        create_head_layer(320, 512),
        nn.AdaptiveAvgPool2d(1),
        nn.Flatten(),
        nn.Dropout(0.2),
        nn.Linear(512, len(CLASSIFIER_LABELS)),
    )
    return nn.Sequential(OrderedDict(backbone=backbone, head=head))


def compute_loss(classifier: nn.Module, training_set: TrainingSet) -> Tensor:
    labels = random.choices(list(SAMPLING_WEIGHTS), list(SAMPLING_WEIGHTS.values()), k=BATCH_SIZE)
    images = [augment_crop(training_set.create_crop(label), label) for label in labels]
    expected = torch.tensor([CLASSIFIER_LABELS.index(label) for label in labels])
    return functional.cross_entropy(
        classifier(create_batch(images)), expected, label_smoothing=0.05
    )


def main() -> None:
    arguments = start_run(__doc__)
    training_set = TrainingSet(arguments.data_directory)
    classifier = create_classifier(load_backbone(arguments.movenet_directory))
    train_model(
        classifier,
        lambda: compute_loss(classifier, training_set),
        arguments.duration_seconds,
        backbone_learning_rate=3e-4,
        head_learning_rate=3e-3,
    )
    export_model(classifier, INPUT_SIZE, arguments.output_path)


if __name__ == "__main__":
    main()
