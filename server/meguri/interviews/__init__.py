"""Booth codes and the interviews recorded by scanning them."""
