//! The help request state machine.

use std::fmt;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// The state of a stored help request. `draft` exists only on the phone.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "help_request_state", rename_all = "snake_case")]
pub enum HelpRequestState {
    Sent,
    InReview,
    InProgress,
    DocumentsNeeded,
    Completed,
    Closed,
}

/// The side of the conversation that wrote a reply or made a transition.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Author {
    User,
    Specialist,
}

impl HelpRequestState {
    pub const ALL: [Self; 6] = [
        Self::Sent,
        Self::InReview,
        Self::InProgress,
        Self::DocumentsNeeded,
        Self::Completed,
        Self::Closed,
    ];

    /// Returns the states to which `author` may move a request from this state.
    pub fn get_next_states(self, author: Author) -> &'static [Self] {
        match (author, self) {
            (Author::User, Self::Sent | Self::InReview) => &[Self::Closed],
            (Author::Specialist, Self::Sent) => &[Self::InReview],
            (Author::Specialist, Self::InReview) => &[Self::InProgress],
            (Author::Specialist, Self::InProgress) => &[Self::DocumentsNeeded, Self::Completed],
            (Author::Specialist, Self::DocumentsNeeded) => &[Self::InProgress, Self::Completed],
            _ => &[],
        }
    }

    /// An ended request takes no replies and no uploads.
    pub fn is_ended(self) -> bool {
        matches!(self, Self::Completed | Self::Closed)
    }

    pub fn is_deletable(self) -> bool {
        self == Self::Closed
    }
}

/// Writes the API name.
impl fmt::Display for HelpRequestState {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        self.serialize(formatter)
    }
}

#[cfg(test)]
mod tests {
    use super::HelpRequestState::*;
    use super::*;

    fn list_transitions(author: Author) -> Vec<(HelpRequestState, HelpRequestState)> {
        HelpRequestState::ALL
            .into_iter()
            .flat_map(|from| {
                from.get_next_states(author)
                    .iter()
                    .map(move |to| (from, *to))
            })
            .collect()
    }

    #[test]
    fn user_can_only_close_before_work_starts() {
        assert_eq!(
            list_transitions(Author::User),
            [(Sent, Closed), (InReview, Closed)]
        );
    }

    #[test]
    fn specialist_moves_a_request_from_sent_to_completed() {
        assert_eq!(
            list_transitions(Author::Specialist),
            [
                (Sent, InReview),
                (InReview, InProgress),
                (InProgress, DocumentsNeeded),
                (InProgress, Completed),
                (DocumentsNeeded, InProgress),
                (DocumentsNeeded, Completed),
            ]
        );
    }
}
