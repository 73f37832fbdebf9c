//! How the back office presents states, transitions and waiting times.

use chrono::TimeDelta;

use crate::back_office::format::format_plural;
use crate::help_requests::HelpRequestState::{self, *};

pub fn get_state_label(state: &HelpRequestState) -> &'static str {
    match state {
        Sent => "Отправлено",
        InReview => "На рассмотрении",
        InProgress => "В работе",
        DocumentsNeeded => "Нужны документы",
        Completed => "Завершено",
        Closed => "Закрыто",
    }
}

pub fn get_state_intent(state: &HelpRequestState) -> &'static str {
    match state {
        Sent | Closed => "neutral",
        InReview | InProgress => "info",
        DocumentsNeeded => "warning",
        Completed => "success",
    }
}

/// Returns the label of the button that moves a request to `next_state`.
pub fn get_transition_label(next_state: &HelpRequestState) -> &'static str {
    match next_state {
        InReview => "Принять на рассмотрение",
        InProgress => "Взять в работу",
        DocumentsNeeded => "Запросить документы",
        Completed => "Завершить",
        Sent | Closed => get_state_label(next_state),
    }
}

/// Formats `duration` in its largest whole unit, in the accusative case.
pub fn format_waiting_time(duration: TimeDelta) -> String {
    let (count, forms) = if duration.num_days() > 0 {
        (duration.num_days(), ["день", "дня", "дней"])
    } else if duration.num_hours() > 0 {
        (duration.num_hours(), ["час", "часа", "часов"])
    } else {
        (duration.num_minutes().max(1), ["минуту", "минуты", "минут"])
    };
    format_plural(count.unsigned_abs(), forms)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn waiting_time_uses_the_largest_whole_unit() {
        let texts =
            [-1, 59, 60, 1439, 7200].map(|count| format_waiting_time(TimeDelta::minutes(count)));

        assert_eq!(
            texts.map(|text| text.replace('\u{A0}', " ")),
            ["1 минуту", "59 минут", "1 час", "23 часа", "5 дней"]
        );
    }
}
