"""The operator's command line on the development database: python -m dev.manage --help."""

import sys
from functools import partial

from app.commands import run_command
from dev.integrations import open_dev_integrations
from dev.main import settings

if __name__ == "__main__":
    run_command(sys.argv[1:], settings, partial(open_dev_integrations, settings))
