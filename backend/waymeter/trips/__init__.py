"""Finished trips and their tracks."""
