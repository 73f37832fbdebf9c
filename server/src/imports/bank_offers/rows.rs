//! The columns and rows of a bank offer spreadsheet.

use std::collections::HashMap;

use super::OfferKey;
use crate::imports::dates::parse_date;
use crate::imports::numbers::{parse_month_count, parse_percent, parse_rubles};
use crate::imports::options::OptionParser;
use crate::imports::table::{Column, Row, Table, parse_table};
use crate::imports::text::normalize_line;
use crate::imports::{CellError, Rejection, RowErrors};
use crate::offers::{BankOffer, OfferProgram};
use crate::records::generate_record_id;

const BANK: Column = Column {
    title: "Банк",
    field: "bankName",
    aliases: &["Название банка"],
    is_required: true,
    hint: "Название, которое увидят в приложении.",
};
/// Required, because a family rate taken for a standard one would become everyone's best offer.
const PROGRAM: Column = Column {
    title: "Программа",
    field: "program",
    aliases: &[],
    is_required: true,
    hint: "«Стандартная» или «Семейная».",
};
const RATE: Column = Column {
    title: "Ставка (%)",
    field: "ratePct",
    aliases: &["Процентная ставка"],
    is_required: true,
    hint: "Годовая ставка, например 17,9.",
};
const MAX_LOAN: Column = Column {
    title: "Максимальная сумма (руб.)",
    field: "maxLoanRub",
    aliases: &[
        "Максимальный кредит",
        "Максимальная сумма кредита",
        "Макс. сумма",
        "Сумма",
    ],
    is_required: true,
    hint: "В рублях, например 2 200 000.",
};
const MIN_DOWN: Column = Column {
    title: "Первоначальный взнос (%)",
    field: "minDownPct",
    aliases: &["Минимальный взнос", "Мин. взнос", "Первый взнос", "Взнос"],
    is_required: true,
    hint: "Минимальная доля от цены жилья, например 20.",
};
const MAX_TERM: Column = Column {
    title: "Срок (мес.)",
    field: "maxTermMonths",
    aliases: &["Максимальный срок", "Макс. срок"],
    is_required: true,
    hint: "Максимальный срок кредита в месяцах, например 300.",
};
const VALID_FROM: Column = Column {
    title: "Действует с",
    field: "validFrom",
    aliases: &["Дата начала"],
    is_required: true,
    hint: "ДД.ММ.ГГГГ. Прежнее предложение банка по той же программе завершится накануне.",
};
const VALID_TO: Column = Column {
    title: "Действует по",
    field: "validTo",
    aliases: &["Действует до", "Дата окончания"],
    is_required: false,
    hint: "ДД.ММ.ГГГГ, включительно. Если пусто — бессрочно.",
};
pub const COLUMNS: [Column; 8] = [
    BANK, PROGRAM, RATE, MAX_LOAN, MIN_DOWN, MAX_TERM, VALID_FROM, VALID_TO,
];

pub struct OfferRow {
    row_number: usize,
    pub key: OfferKey,
    /// Validated, with a new ID.
    pub offer: BankOffer,
    pub is_repeated: bool,
}

pub fn parse_offers(bytes: &[u8]) -> Result<Table<OfferRow>, Rejection> {
    let mut programs = OptionParser::new([
        (
            OfferProgram::Standard,
            OfferProgram::Standard.get_label(),
            &["standard", "Стандарт", "Базовая", "Военная ипотека"][..],
        ),
        (
            OfferProgram::Family,
            OfferProgram::Family.get_label(),
            &["family", "Семейная ипотека", "Семейная военная ипотека"],
        ),
    ]);
    let mut table = parse_table(bytes, &COLUMNS, |row| parse_row(row, &mut programs))?;
    mark_repeated_rows(&mut table.records)?;
    Ok(table)
}

fn parse_row(row: &mut Row<'_>, programs: &mut OptionParser<OfferProgram>) -> Option<OfferRow> {
    let bank_name = row.parse_required(&BANK, |text| Ok(normalize_line(text)));
    let program = row.parse_required(&PROGRAM, |text| programs.parse(text));
    let rate_pct = row.parse_required(&RATE, parse_percent);
    let max_loan_rub = row.parse_required(&MAX_LOAN, parse_rubles);
    let min_down_pct = row.parse_required(&MIN_DOWN, parse_percent);
    let max_term_months = row.parse_required(&MAX_TERM, parse_month_count);
    let valid_from = row.parse_required(&VALID_FROM, parse_date);
    let valid_to = row.parse_optional(&VALID_TO, parse_date);
    let input = BankOffer {
        id: generate_record_id(),
        bank_name: bank_name?,
        program: program?,
        rate_pct: rate_pct?,
        max_loan_rub: max_loan_rub?,
        min_down_pct: min_down_pct?,
        max_term_months: max_term_months?,
        valid_from: valid_from?,
        valid_to: valid_to?,
    };
    let offer = row.validate(input, &COLUMNS)?.into_inner();
    Some(OfferRow {
        row_number: row.number,
        key: OfferKey::from(&offer),
        offer,
        is_repeated: false,
    })
}

/// Rows may share a key only as tiers, which differ in the down payment.
fn mark_repeated_rows(rows: &mut [OfferRow]) -> Result<(), Rejection> {
    let mut errors = RowErrors::default();
    let mut first_rows = HashMap::new();
    for OfferRow {
        row_number,
        key,
        offer,
        is_repeated,
    } in rows
    {
        let tier = (&*key, offer.min_down_pct.to_bits());
        let (other_row_number, first_offer) =
            *first_rows.entry(tier).or_insert((*row_number, &*offer));
        *is_repeated = other_row_number != *row_number;
        if *is_repeated && get_terms(first_offer) != get_terms(offer) {
            errors.add(
                *row_number,
                BANK.title,
                &offer.bank_name,
                CellError::ConflictingRow { other_row_number },
            );
        }
    }
    errors.into_result()
}

fn get_terms(offer: &BankOffer) -> impl PartialEq + use<> {
    (
        offer.rate_pct,
        offer.max_loan_rub,
        offer.max_term_months,
        offer.valid_to,
    )
}
