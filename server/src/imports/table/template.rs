//! Empty spreadsheets for specialists to fill in.

use rust_xlsxwriter::{Color, Format, FormatAlign, Workbook, XlsxError};

use super::Column;

const COLUMN_WIDTH: u8 = 28;
const HINT_COLUMN_WIDTH: u8 = 90;
const HEADER_COLOR: Color = Color::RGB(0xDBEAFE);

#[derive(Clone, Copy, Debug, serde::Deserialize)]
#[serde(rename_all = "lowercase")]
pub enum TemplateFormat {
    Xlsx,
    Csv,
}

/// The template has no sample row, which could be imported by mistake.
pub fn create_template(columns: &[Column], format: TemplateFormat) -> anyhow::Result<Vec<u8>> {
    Ok(match format {
        TemplateFormat::Xlsx => create_xlsx_template(columns)?,
        TemplateFormat::Csv => create_csv_template(columns),
    })
}

/// Russian Excel needs the byte-order mark to read UTF-8, and splits at semicolons.
fn create_csv_template(columns: &[Column]) -> Vec<u8> {
    let titles: Vec<&str> = columns.iter().map(|column| column.title).collect();
    format!("\u{FEFF}{}\r\n", titles.join(";")).into_bytes()
}

fn create_xlsx_template(columns: &[Column]) -> Result<Vec<u8>, XlsxError> {
    let header_format = Format::new().set_bold().set_background_color(HEADER_COLOR);
    // The text format keeps all 20 digits of a number and its leading zeros.
    let text_format = Format::new().set_num_format("@");
    let hint_format = Format::new().set_text_wrap().set_align(FormatAlign::Top);
    let mut workbook = Workbook::new();

    let data_sheet = workbook.add_worksheet().set_name("Данные")?;
    data_sheet.set_freeze_panes(1, 0)?;
    for (column_index, column) in (0..).zip(columns) {
        data_sheet
            .set_column_width(column_index, COLUMN_WIDTH)?
            .set_column_format(column_index, &text_format)?
            .write_with_format(0, column_index, column.title, &header_format)?;
    }

    let hint_sheet = workbook.add_worksheet().set_name("Как заполнять")?;
    hint_sheet
        .set_column_range_width(0, 1, COLUMN_WIDTH)?
        .set_column_width(2, HINT_COLUMN_WIDTH)?
        .write_row_with_format(
            0,
            0,
            ["Столбец", "Обязательный", "Что указать"],
            &header_format,
        )?;
    for (row_index, column) in (1..).zip(columns) {
        let is_required = if column.is_required { "да" } else { "нет" };
        let cells = [column.title, is_required, column.hint];
        hint_sheet.write_row_with_format(row_index, 0, cells, &hint_format)?;
    }
    workbook.save_to_buffer()
}
