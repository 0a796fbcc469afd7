"""The base model and the parameter types that several domains share."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

PlexKey = Annotated[str, StringConstraints(pattern=r"^[0-9]{1,18}$")]
"""The key of a library, item, tag or playlist. It is unique within one server only."""

Identifier = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,64}$")]


class ApiModel(BaseModel):
    """A request or response body, camelCase on the wire."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)
