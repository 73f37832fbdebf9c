//! Russian messages for invalid values.

use std::ops::RangeInclusive;

use chrono::NaiveDate;

use super::values::format_numeric_date;
use crate::back_office::format::format_number;
use crate::imports::CellError;
use crate::validation::FieldErrorCode;

/// Years and other four-digit limits read better without a thousands separator.
const MAX_UNGROUPED_DIGITS: usize = 4;

/// The text that is shown under a field whose value does not parse.
#[derive(Debug, PartialEq)]
pub struct FieldMessage(pub String);

impl From<&str> for FieldMessage {
    fn from(message: &str) -> Self {
        Self(message.to_owned())
    }
}

impl From<CellError> for FieldMessage {
    fn from(error: CellError) -> Self {
        Self(describe_cell_error(&error))
    }
}

pub fn describe_error_code(code: FieldErrorCode) -> &'static str {
    match code {
        FieldErrorCode::Required => "Заполните это поле",
        FieldErrorCode::TooShort => "Слишком короткое значение",
        FieldErrorCode::TooLong => "Слишком длинное значение",
        FieldErrorCode::InvalidFormat => "Проверьте, как записано значение",
        FieldErrorCode::OutOfRange => "Значение вне допустимых пределов",
        FieldErrorCode::TooMany => "Слишком много элементов",
        FieldErrorCode::NotFound => "Такой записи больше нет, выберите другую",
    }
}

pub fn describe_cell_error(error: &CellError) -> String {
    let message = match error {
        CellError::Field(code) => describe_error_code(*code),
        CellError::InvalidNumber => "Введите число цифрами",
        CellError::FractionalNumber => "Введите целое число",
        CellError::AmbiguousNumber => {
            "Непонятно, тысячи это или дробная часть. Уберите разделитель"
        }
        CellError::AmbiguousPercent => "Непонятно, доля это или проценты. Добавьте знак %",
        CellError::InvalidDate => "Введите дату как ДД.ММ.ГГГГ",
        CellError::AmbiguousDate => "Непонятно, где день, а где месяц. Введите ДД.ММ.ГГГГ",
        CellError::FutureDate => "Эта дата ещё не наступила",
        CellError::RoundedNumber => {
            "Excel округлил номер до 15 цифр. Задайте столбцу текстовый формат, введите номер заново \
             и сохраните файл как XLSX"
        }
        CellError::UnknownOption(labels) => &format!("Допустимые значения: {}", labels.join(", ")),
        CellError::ConflictingRow { other_row_number } => {
            &format!("В строке {other_row_number} у этой же записи другие значения")
        }
    };
    message.to_owned()
}

/// Like [`describe_error_code`], but names the violated `limits`.
pub fn describe_violation(code: FieldErrorCode, limits: Option<&RangeInclusive<String>>) -> String {
    match (code, limits.map(|limits| (limits.start(), limits.end()))) {
        (FieldErrorCode::TooLong, Some((_, max))) => {
            format!("Сократите текст до {} символов", format_limit(max))
        }
        (FieldErrorCode::OutOfRange, Some((min, max))) => match min.parse::<NaiveDate>() {
            Ok(date) => format!("Введите дату не раньше {}", format_numeric_date(date)),
            Err(_) => format!(
                "Введите значение от {} до {}",
                format_limit(min),
                format_limit(max)
            ),
        },
        _ => describe_error_code(code).to_owned(),
    }
}

fn format_limit(limit: &str) -> String {
    if limit.len() > MAX_UNGROUPED_DIGITS {
        format_number(limit)
    } else {
        limit.to_owned()
    }
}
