use rust_xlsxwriter::{ExcelDateTime, Format, Workbook, Worksheet};

use super::*;
use crate::imports::numbers::parse_percent;
use crate::imports::{CellError, RowError};

const fn create_column(title: &'static str, is_required: bool) -> Column {
    Column {
        title,
        field: title,
        aliases: &[],
        is_required,
        hint: "",
    }
}

const BANK: Column = create_column("Банк", true);
const RATE: Column = create_column("Ставка (%)", true);
const TERM: Column = create_column("Срок (мес.)", false);

fn parse(bytes: impl AsRef<[u8]>) -> Result<Table<String>, Rejection> {
    parse_table(bytes.as_ref(), &[BANK, RATE, TERM], |row| {
        let rate = row.parse_required(&RATE, parse_percent)?;
        Some(format!(
            "{}|{rate}|{}",
            row.get_text(&BANK),
            row.get_text(&TERM)
        ))
    })
}

fn parse_records(bytes: impl AsRef<[u8]>) -> Vec<String> {
    parse(bytes).unwrap().records
}

fn get_rejection(bytes: impl AsRef<[u8]>) -> Rejection {
    parse(bytes).err().unwrap()
}

fn add_sheet<'a>(workbook: &'a mut Workbook, name: &str) -> &'a mut Worksheet {
    let sheet = workbook.add_worksheet().set_name(name).unwrap();
    sheet
        .write_row_matrix(2, 1, [["Банк", "Ставка", "Срок"], ["Маяк", "18", ""]])
        .unwrap()
}

#[test]
fn reads_every_csv_dialect_alike() {
    for text in [
        "Банк;Ставка (%)\r\nМаяк;17,9\r\n",
        "Банк,\"Ставка, %\"\nМаяк,\"17,9\"",
        "Банк\tСтавка\rМаяк\t17,9\r",
        "Банк;Ставка;Срок\n;%;мес.\nМаяк;17,9\n",
        "sep=;\nБанк;Ставка\nМаяк;17,9\n",
        "Ставки, январь\n\n СТАВКА ; банк ;\n;;\n 17,9 ; Маяк ;\n  \n;;\n",
        "Банк;Ставка\nМаяк;17,9\nИтого:;17,9\n",
        "Банк;Ставка\nМаяк;17,9\nвсего;17,9\n",
    ] {
        assert_eq!(parse_records(text), ["Маяк|17.9|"], "{text:?}");
    }
}

#[test]
fn numbers_rows_as_a_spreadsheet_shows_them() {
    let text = "\r\nБанк;Ставка\r\n\"Две\r\nстроки\";18\r\n\r\nМаяк;много\r\n";
    let Rejection::InvalidRows(errors) = get_rejection(text) else {
        panic!("expected InvalidRows");
    };
    let expected = RowError {
        row_number: 5,
        column_title: "Ставка (%)",
        value: "много".to_owned(),
        cause: CellError::InvalidNumber,
    };
    assert_eq!(errors.listed, [expected]);
}

#[test]
fn counts_all_errors_and_lists_the_first_hundred() {
    let text = format!("Банк;Ставка\n{}", "Маяк;?\n".repeat(250));
    let Rejection::InvalidRows(errors) = get_rejection(text) else {
        panic!("expected InvalidRows");
    };
    assert_eq!((errors.count, errors.listed.len()), (250, 100));
}

#[test]
fn names_the_missing_columns() {
    let expected = Rejection::MissingColumns(vec!["Ставка (%)"]);
    assert_eq!(get_rejection("Банк;Срок\nМаяк;300\n"), expected);
}

#[test]
fn ignores_and_reports_a_column_in_another_unit() {
    let table = parse("Банк;Ставка;Срок (лет)\nМаяк;18;25\n").unwrap();
    assert_eq!(table.records, ["Маяк|18|"]);
    assert_eq!(table.ignored_columns, ["Срок (лет)"]);
}

#[test]
fn rejects_a_repeated_column() {
    let expected = Rejection::RepeatedColumn("Ставка (%)");
    assert_eq!(get_rejection("Банк;Ставка;Ставка\nМаяк;18;19\n"), expected);
}

#[test]
fn rejects_an_unquoted_decimal_comma_between_commas() {
    let expected = Rejection::ExtraCells { row_number: 2 };
    assert_eq!(get_rejection("Банк,Ставка\nМаяк,17,9\n"), expected);
}

#[test]
fn rejects_an_unclosed_quote() {
    let expected = Rejection::UnclosedQuote { row_number: 2 };
    assert_eq!(
        get_rejection("Ставка;Банк\n18;\"Маяк\n19;Якорь\n"),
        expected
    );
}

#[test]
fn rejects_a_header_without_rows() {
    assert_eq!(get_rejection("Банк;Ставка\n"), Rejection::NoRecords);
}

#[test]
fn rejects_more_rows_than_the_limit() {
    let text = format!("Банк\n{}", "x\n".repeat(MAX_ROW_COUNT + 1));
    let result = parse_table(text.as_bytes(), &[BANK], |_| Some(()));
    assert_eq!(result.err(), Some(Rejection::TooManyRows));
}

#[test]
fn reads_percent_and_date_cells_as_displayed() {
    let mut workbook = Workbook::new();
    let date = ExcelDateTime::from_ymd(2026, 2, 1).unwrap();
    add_sheet(&mut workbook, "Ставки")
        .write_with_format(3, 2, 0.179, &Format::new().set_num_format_index(10))
        .unwrap()
        .write_with_format(3, 3, date, &Format::new().set_num_format("mm/dd/yy"))
        .unwrap();
    assert_eq!(
        parse_records(workbook.save_to_buffer().unwrap()),
        ["Маяк|17.9|01.02.2026"]
    );
}

#[test]
fn finds_the_only_visible_sheet_with_the_header() {
    let mut workbook = Workbook::new();
    workbook
        .add_worksheet()
        .write(0, 0, "Титульный лист")
        .unwrap();
    add_sheet(&mut workbook, "Архив").set_hidden(true);
    add_sheet(&mut workbook, "Ставки");
    assert_eq!(
        parse_records(workbook.save_to_buffer().unwrap()),
        ["Маяк|18|"]
    );
}

#[test]
fn rejects_two_sheets_with_the_header() {
    let mut workbook = Workbook::new();
    add_sheet(&mut workbook, "Январь");
    add_sheet(&mut workbook, "Февраль");
    let expected = Rejection::SeveralSheets(vec!["Январь".into(), "Февраль".into()]);
    assert_eq!(get_rejection(workbook.save_to_buffer().unwrap()), expected);
}

#[test]
fn rejects_a_truncated_workbook() {
    let bytes = create_template(&[BANK, RATE], TemplateFormat::Xlsx).unwrap();
    assert_eq!(
        get_rejection(&bytes[..bytes.len() / 2]),
        Rejection::UnreadableWorkbook
    );
}

#[test]
fn rejects_a_workbook_that_declares_a_part_of_1_gb() {
    let mut bytes = create_template(&[BANK, RATE], TemplateFormat::Xlsx).unwrap();
    let directory_entry_offset = bytes
        .windows(4)
        .position(|window| window == b"PK\x01\x02")
        .unwrap();
    let size_offset = directory_entry_offset + 24;
    bytes[size_offset..size_offset + 4].copy_from_slice(&(1_u32 << 30).to_le_bytes());
    assert_eq!(get_rejection(bytes), Rejection::WorkbookTooLarge);
}

#[test]
fn templates_have_the_header_and_no_records() {
    for format in [TemplateFormat::Xlsx, TemplateFormat::Csv] {
        let bytes = create_template(&[BANK, RATE, TERM], format).unwrap();
        assert_eq!(get_rejection(bytes), Rejection::NoRecords);
    }
}
