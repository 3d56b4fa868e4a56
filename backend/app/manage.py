"""The production entry point of the operator's command line: python -m app.manage --help."""

import sys

from app.commands import run_command
from app.main import open_production_integrations, settings

if __name__ == "__main__":
    run_command(sys.argv[1:], settings, open_production_integrations)
