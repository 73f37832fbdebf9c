//! Russian HTML pages for error responses.

use askama::Template;
use axum::extract::multipart::MultipartError;
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};

use super::layout::is_html;
use super::render_page;
use crate::error::Error;

#[derive(Template)]
#[template(path = "back_office/error.html")]
struct ErrorPage {
    title: &'static str,
    message: &'static str,
    status: StatusCode,
}

/// Replaces the body of an error response, unless its handler has already rendered a page.
pub async fn convert_error_to_page(response: Response) -> Response {
    let status = response.status();
    if !(status.is_client_error() || status.is_server_error()) || is_html(&response) {
        return response;
    }
    let (title, message) = describe_status(status);
    let page = ErrorPage {
        title,
        message,
        status,
    };
    let (mut parts, _) = response.into_parts();
    parts.headers.remove(header::CONTENT_TYPE);
    parts.headers.remove(header::CONTENT_LENGTH);
    (parts, render_page(&page)).into_response()
}

fn describe_status(status: StatusCode) -> (&'static str, &'static str) {
    match status {
        StatusCode::UNAUTHORIZED => (
            "Сеанс завершён",
            "Изменения пока не сохранены. Войдите в новой вкладке, затем вернитесь сюда и \
             отправьте форму ещё раз.",
        ),
        StatusCode::FORBIDDEN => (
            "Действие отклонено",
            "Форма отправлена с другого сайта. Откройте кабинет и повторите действие в нём.",
        ),
        StatusCode::NOT_FOUND | StatusCode::METHOD_NOT_ALLOWED => (
            "Страница не найдена",
            "Возможно, запись удалили или в адресе опечатка.",
        ),
        StatusCode::CONFLICT => (
            "Данные уже изменились",
            "Пока страница была открыта, запись изменил кто-то другой. Откройте её заново.",
        ),
        StatusCode::PAYLOAD_TOO_LARGE => (
            "Слишком много данных",
            "Вернитесь к форме и выберите файл поменьше или сократите текст.",
        ),
        StatusCode::SERVICE_UNAVAILABLE => (
            "Сервис временно недоступен",
            "Повторите через минуту. Пока эта страница открыта, введённые данные не пропадут.",
        ),
        status if status.is_server_error() => (
            "Что-то пошло не так",
            "Попробуйте ещё раз. Если ошибка повторится, сообщите администратору.",
        ),
        _ => (
            "Не удалось выполнить запрос",
            "Вернитесь назад и повторите действие.",
        ),
    }
}

impl From<MultipartError> for Error {
    fn from(error: MultipartError) -> Self {
        match error.status() {
            StatusCode::PAYLOAD_TOO_LARGE => Self::PayloadTooLarge,
            _ => Self::BadRequest,
        }
    }
}
