"""The operator's command line: parses the arguments and calls one service function."""

import asyncio
from argparse import ArgumentParser, Namespace
from collections.abc import Sequence

from pydantic import BaseModel, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.config import Settings
from app.core.errors import ApiError
from app.integrations.container import Integrations, IntegrationsFactory
from app.models.users import UserRole
from app.schemas.administration import IdolArguments, RoleArguments, UserArguments
from app.schemas.validation import build_validation_response
from app.services import administration
from app.workers.celery_app import run_service_function


def run_command(command_line: Sequence[str], settings: Settings, open_integrations: IntegrationsFactory) -> None:
    """Print the result of command_line, or exit with one line that names the cause of its failure."""
    namespace = _parse_command_line(command_line)

    async def print_service_result(session: AsyncSession, integrations: Integrations, arguments: BaseModel) -> None:
        print(await namespace.service_function(session, integrations, arguments))

    try:
        arguments = namespace.schema.model_validate(vars(namespace))
        asyncio.run(run_service_function(settings, open_integrations, print_service_result, arguments))
    except ValidationError as error:
        raise SystemExit(build_validation_response(error.errors()).message) from error
    except ApiError as error:
        raise SystemExit(error.message) from error


def _parse_command_line(command_line: Sequence[str]) -> Namespace:
    parser = ArgumentParser(description="Manage Penlight's idols and accounts.")
    commands = parser.add_subparsers(required=True)

    create_parser = commands.add_parser("create-idol", help="add an idol to the directory")
    create_parser.set_defaults(schema=IdolArguments, service_function=administration.create_idol)
    _add_idol_arguments(create_parser, is_color_required=True)

    update_parser = commands.add_parser("update-idol", help="change the given fields of an idol")
    update_parser.set_defaults(schema=IdolArguments, service_function=administration.update_idol)
    _add_idol_arguments(update_parser, is_color_required=False)
    update_parser.add_argument("--new-name")

    role_parser = commands.add_parser("set-role", help="set the role of a user who has signed in at least once")
    role_parser.set_defaults(schema=RoleArguments, service_function=administration.set_user_role)
    role_parser.add_argument("email")
    role_parser.add_argument("role", choices=[role.value for role in UserRole])

    suspension_parser = commands.add_parser("lift-suspension", help="restore an account that a moderator suspended")
    suspension_parser.set_defaults(schema=UserArguments, service_function=administration.lift_suspension)
    suspension_parser.add_argument("email")

    return parser.parse_args(command_line)


def _add_idol_arguments(parser: ArgumentParser, *, is_color_required: bool) -> None:
    parser.add_argument("name")
    parser.add_argument("--color", required=is_color_required, help="signature color in #RRGGBB format")
    parser.add_argument("--bio")
    parser.add_argument("--avatar", metavar="PATH", help="square JPEG, PNG or WebP image")
    parser.add_argument("--banner", metavar="PATH", help="16:9 JPEG, PNG or WebP image")
