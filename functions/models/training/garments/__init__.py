"""Trains the garment network: backbone, classification heads and instance decoder."""
