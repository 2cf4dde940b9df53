"""State machines as tables of (state, action, actor) -> next state."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Generic, TypeVar

from civar.core.errors import ConflictError
from civar.core.localization import LocalizedText

State = TypeVar("State", bound=StrEnum)
Action = TypeVar("Action", bound=StrEnum)


class Actor(StrEnum):
    CUSTOMER = "customer"
    PROVIDER = "provider"
    SYSTEM = "system"


class InvalidTransitionError(ConflictError):
    code = "invalid_transition"
    user_message = LocalizedText(
        tr="Bu işlem şu anki durumda yapılamıyor. Son durumu görmek için yenile.",
        en="This can't be done in the current state. Refresh to see the latest.",
    )


@dataclass(frozen=True)
class Lifecycle(Generic[State, Action]):
    transitions: dict[tuple[State, Action, Actor], State]

    def get_next_state(self, state: State, action: Action, actor: Actor) -> State:
        if (state, action, actor) not in self.transitions:
            raise InvalidTransitionError(state=state, action=action)
        return self.transitions[state, action, actor]

    def get_allowed_actions(self, state: State, actor: Actor) -> list[Action]:
        return [
            action
            for from_state, action, allowed_actor in self.transitions
            if (from_state, allowed_actor) == (state, actor)
        ]
