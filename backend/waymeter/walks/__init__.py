"""Pedometer sessions."""
