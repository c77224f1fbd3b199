"""Development tooling. The `waymeter` package never imports it."""
