"""The base class of the values that both Python callers and the control API supply."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class ControlModel(BaseModel):
    """Takes snake_case names in Python and camelCase names in JSON, and refuses unknown ones."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, extra="forbid", frozen=True
    )
