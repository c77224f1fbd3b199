"""The development server: `python -m dev`."""

import sys

try:
    from dev.server import main
except ModuleNotFoundError as error:
    sys.exit(
        f"Backup server not started: package {error.name} is missing; "
        "run `poetry -C backend install`."
    )

main()
