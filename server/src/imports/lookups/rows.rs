//! The columns and rows of a lookup spreadsheet.

use std::cmp::Reverse;

use chrono::{DateTime, Days, NaiveDate, NaiveTime, Utc};

use super::rounding::{ends_in_rounding_zeros, exceeds_chance, has_exponent};
use crate::calendar::get_moscow_today;
use crate::imports::dates::parse_date;
use crate::imports::options::OptionParser;
use crate::imports::table::{Column, Row, Table, is_workbook, parse_table};
use crate::imports::{CellError, Rejection, RowErrors, SkipReason};
use crate::lookups::{LookupInput, LookupKind, LookupState, get_match_key};
use crate::validation::Valid;

/// Noon in Moscow, which is on the same date in all of Russia's time zones.
const STATUS_TIME_UTC: NaiveTime = NaiveTime::from_hms_opt(9, 0, 0).unwrap();

const KIND: Column = Column {
    title: "Документ",
    field: "kind",
    aliases: &["Вид", "Тип", "Вид документа", "Тип документа"],
    is_required: true,
    hint: "«Свидетельство» или «Договор».",
};
const NUMBER: Column = Column {
    title: "Номер",
    field: "number",
    aliases: &["Номер для проверки"],
    is_required: true,
    hint: "Для свидетельства — регистрационный номер участника НИС, для договора — номер \
           свидетельства. Формат ячеек — текстовый: иначе Excel округлит номер и уберёт нули в начале.",
};
const STATE: Column = Column {
    title: "Статус",
    field: "state",
    aliases: &["Состояние"],
    is_required: true,
    hint: "Свидетельство: получен, оформляется, подписано, отправлено, истекло. \
           Договор: получен, на проверке, возвращён, подписан, оплачен.",
};
const DATE: Column = Column {
    title: "Дата статуса",
    field: "updatedAt",
    aliases: &["Дата", "Дата обновления", "Обновлено"],
    is_required: false,
    hint: "ДД.ММ.ГГГГ. Если пусто — день импорта.",
};
const NOTE: Column = Column {
    title: "Примечание",
    field: "note",
    aliases: &[],
    is_required: false,
    hint: "Его увидит любой, кто введёт номер. Не указывайте имена и другие личные данные.",
};
pub const COLUMNS: [Column; 5] = [KIND, NUMBER, STATE, DATE, NOTE];

pub struct LookupRow {
    pub row_number: usize,
    pub match_key: String,
    pub lookup: Valid<LookupInput>,
    pub has_note_column: bool,
    pub skip_reason: Option<SkipReason>,
}

impl LookupRow {
    fn get_key(&self) -> (u8, &str) {
        (self.lookup.kind as u8, &self.match_key)
    }
}

/// Returns the rows in the order of the primary key, which also makes index writes sequential.
pub fn parse_lookups(bytes: &[u8]) -> Result<Table<LookupRow>, Rejection> {
    let mut parser = RowParser::new();
    let mut table = parse_table(bytes, &COLUMNS, |row| parser.parse_row(row))?;
    // A workbook tells numeric cells from text, so there `has_exponent` finds every rounded number.
    if !is_workbook(bytes) {
        check_rounding_zeros(&table.records)?;
    }
    mark_repeated_rows(&mut table.records)?;
    Ok(table)
}

fn check_rounding_zeros(rows: &[LookupRow]) -> Result<(), Rejection> {
    let mut errors = RowErrors::default();
    for row in rows
        .iter()
        .filter(|row| ends_in_rounding_zeros(&row.lookup.number))
    {
        errors.add(
            row.row_number,
            NUMBER.title,
            &row.lookup.number,
            CellError::RoundedNumber,
        );
    }
    match exceeds_chance(errors.count, rows.len()) {
        true => errors.into_result(),
        false => Ok(()),
    }
}

/// Of the rows for one number, the newest counts. Different rows that dates do not order conflict.
fn mark_repeated_rows(rows: &mut [LookupRow]) -> Result<(), Rejection> {
    let get_rank = |row: &LookupRow| (Reverse(row.lookup.updated_at), row.row_number);
    rows.sort_unstable_by(|a, b| {
        a.get_key()
            .cmp(&b.get_key())
            .then_with(|| get_rank(a).cmp(&get_rank(b)))
    });

    let mut errors = RowErrors::default();
    let groups = rows.chunk_by_mut(|a, b| a.get_key() == b.get_key());
    for (newest, others) in groups.filter_map(<[_]>::split_first_mut) {
        for row in others {
            let (lookup, newest_lookup) = (&row.lookup, &newest.lookup);
            if lookup.updated_at.is_some() && lookup.updated_at < newest_lookup.updated_at {
                row.skip_reason = Some(SkipReason::NewerRow);
            } else if (lookup.state, &lookup.note) == (newest_lookup.state, &newest_lookup.note) {
                row.skip_reason = Some(SkipReason::RepeatedRow);
            } else {
                let cause = CellError::ConflictingRow {
                    other_row_number: newest.row_number,
                };
                errors.add(row.row_number, NUMBER.title, &lookup.number, cause);
            }
        }
    }
    errors.into_result()
}

struct RowParser {
    kinds: OptionParser<LookupKind>,
    agreement_states: OptionParser<LookupState>,
    certificate_states: OptionParser<LookupState>,
    /// Tomorrow in Moscow, because that day has already begun in the east.
    latest_date: NaiveDate,
}

impl RowParser {
    fn new() -> Self {
        let create_state_parser = |kind: LookupKind| {
            OptionParser::new(
                kind.get_states()
                    .map(|state| (state, state.get_label(kind), list_aliases(state))),
            )
        };
        Self {
            kinds: OptionParser::new([
                (
                    LookupKind::Certificate,
                    LookupKind::Certificate.get_label(),
                    &["certificate", "Свидетельство участника НИС"][..],
                ),
                (
                    LookupKind::Agreement,
                    LookupKind::Agreement.get_label(),
                    &["agreement", "Договор ЦЖЗ", "ЦЖЗ"],
                ),
            ]),
            agreement_states: create_state_parser(LookupKind::Agreement),
            certificate_states: create_state_parser(LookupKind::Certificate),
            latest_date: get_moscow_today() + Days::new(1),
        }
    }

    fn parse_row(&mut self, row: &mut Row<'_>) -> Option<LookupRow> {
        let kind = row.parse_required(&KIND, |text| self.kinds.parse(text));
        let number = row.parse_required(&NUMBER, |text| match has_exponent(text) {
            true => Err(CellError::RoundedNumber),
            // `'0123` and `="0123"` are how people and exports keep a number as text.
            false => Ok(text.trim_matches(['\'', '=', '"']).to_owned()),
        });
        let states = match kind? {
            LookupKind::Agreement => &mut self.agreement_states,
            LookupKind::Certificate => &mut self.certificate_states,
        };
        let state = row.parse_required(&STATE, |text| states.parse(text));
        let updated_at = row.parse_optional(&DATE, |text| self.parse_status_time(text));
        let input = LookupInput {
            kind: kind?,
            number: number?,
            state: state?,
            note: Some(row.get_text(&NOTE).replace("\r\n", "\n")),
            updated_at: updated_at?,
        };
        let lookup = row.validate(input, &COLUMNS)?;
        Some(LookupRow {
            row_number: row.number,
            match_key: get_match_key(&lookup.number),
            lookup,
            has_note_column: row.has_column(&NOTE),
            skip_reason: None,
        })
    }

    fn parse_status_time(&self, text: &str) -> Result<DateTime<Utc>, CellError> {
        match parse_date(text)? {
            date if date > self.latest_date => Err(CellError::FutureDate),
            date => Ok(date.and_time(STATUS_TIME_UTC).and_utc()),
        }
    }
}

fn list_aliases(state: LookupState) -> &'static [&'static str] {
    match state {
        LookupState::Received => &["received", "получен", "получено", "получены"],
        LookupState::Processing => &["processing", "оформляется", "в обработке"],
        LookupState::InReview => &["in_review", "на проверке", "на рассмотрении"],
        LookupState::Returned => &["returned", "возвращён", "на доработке"],
        LookupState::Signed => &["signed", "подписан", "подписано"],
        LookupState::Dispatched => &["dispatched", "отправлен", "отправлено"],
        LookupState::Paid => &["paid", "оплачен", "перечислены"],
        LookupState::Expired => &["expired", "истёк", "истекло"],
    }
}
