"""`python -m safelight.openapi` prints the OpenAPI document."""

import json
import sys

from safelight.main import build_api

if __name__ == "__main__":
    sys.stdout.write(json.dumps(build_api().openapi(), indent=2) + "\n")
