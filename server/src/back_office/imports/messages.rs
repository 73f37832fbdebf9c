//! Import errors and results in the specialists' words.

use crate::back_office::format::format_number;
use crate::imports::feed::{MAX_COMPLEX_COUNT, MAX_FEED_NAME_LENGTH};
use crate::imports::table::MAX_COLUMN_COUNT;
use crate::imports::{MAX_FILE_MEGABYTES, MAX_ROW_COUNT, Outcome, Rejection, Report, SkipReason};

pub fn describe_rejection(rejection: &Rejection) -> String {
    use Rejection::*;
    match rejection {
        FileTooLarge => format!("Файл больше {MAX_FILE_MEGABYTES} МБ. Разделите его на части."),
        TooManyRows => format!(
            "В файле больше {} записей. Разделите его на части.",
            format_number(MAX_ROW_COUNT)
        ),
        NoRecords => "В файле нет ни одной записи.".into(),
        UndecodableText => "Не удалось прочитать текст. Сохраните файл в кодировке UTF-8.".into(),
        UnknownFeedFormat => "Это не XML-фид Яндекс Недвижимости, ЦИАН или Домклик.".into(),
        MalformedXml { line_number, .. } => format!(
            "Ошибка в XML, строка {line_number}. Возможно, файл скачан не полностью: запросите его заново."
        ),
        NestingTooDeep => "В XML слишком много уровней вложенности. Запросите фид заново.".into(),
        TooManyComplexes => format!(
            "В фиде больше {} новостроек. Разделите его на части.",
            format_number(MAX_COMPLEX_COUNT)
        ),
        NoFlatsForSale(reason) => format!(
            "В фиде нет квартир в продаже. Самая частая причина пропуска: «{}».",
            describe_skip_reason(reason),
        ),
        FeedNameRequired => "Не удалось определить фид по файлу. Укажите название.".into(),
        FeedNameTooLong => format!("Не больше {MAX_FEED_NAME_LENGTH} символов."),
        UnreadableWorkbook => {
            "Не удалось открыть таблицу. Сохраните её как XLSX без пароля или как CSV.".into()
        }
        WorkbookTooLarge => "В книге слишком много данных. Сохраните нужный лист как CSV.".into(),
        SeveralSheets(names) => format!(
            "Таблица есть на нескольких листах: {}. Соберите строки на одном или скройте лишние листы.",
            quote_list(names),
        ),
        TooManyColumns => format!("В таблице больше {MAX_COLUMN_COUNT} столбцов. Удалите лишние."),
        MissingColumns(titles) => format!(
            "Не хватает столбцов: {}. Сверьте заголовки с шаблоном.",
            quote_list(titles)
        ),
        RepeatedColumn(title) => format!("Столбец «{title}» встречается дважды. Оставьте один."),
        UnclosedQuote { row_number } => format!("В строке {row_number} не закрыта кавычка."),
        ExtraCells { row_number } => format!(
            "В строке {row_number} значений больше, чем столбцов. Возьмите в кавычки значение, в котором есть разделитель."
        ),
        InvalidRows(_) => "Исправьте ошибки из списка ниже и загрузите файл ещё раз.".into(),
    }
}

pub fn describe_skip_reason(reason: &SkipReason) -> &'static str {
    use SkipReason::*;
    match reason {
        NotFlatForSale => "Не квартиры или не продажа",
        NotHousing => "Апартаменты — не жильё",
        Booked => "Квартиры забронированы",
        NoComplex => "Не указан жилой комплекс",
        ForeignCurrency => "Цена не в рублях",
        InvalidRoomCount => "Не указано число комнат",
        InvalidArea => "Площадь не указана или неверна",
        InvalidPrice => "Цена не указана или неверна",
        InvalidProperty => "Слишком длинное название или адрес",
        EditedPrices => "Цены изменены вручную",
        RepeatedRow => "Повтор другой строки",
        NewerRow => "В файле есть более новый статус",
        NewerStoredStatus => "Уже сохранён более новый статус",
        OwnedBySpecialist => "Запись ведёт специалист",
    }
}

pub fn describe_applied_report(report: &Report) -> String {
    let mut message = "Импорт выполнен.".to_owned();
    for (outcome, label) in [
        (Outcome::Added, "Добавлено"),
        (Outcome::Changed, "Изменено"),
        (Outcome::Withdrawn, "Снято с публикации"),
    ] {
        if let count @ 1.. = report.get_count(outcome) {
            message += &format!(" {label}: {}.", format_number(count));
        }
    }
    message
}

fn quote_list(items: &[impl std::borrow::Borrow<str>]) -> String {
    format!("«{}»", items.join("», «"))
}
