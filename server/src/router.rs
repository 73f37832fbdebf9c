//! Route registration, shared by the HTTP server and the OpenAPI document.

use axum::Router;
use axum::middleware::from_fn;
use utoipa::OpenApi;
use utoipa::openapi::security::{ApiKey, ApiKeyValue, SecurityScheme};
use utoipa::openapi::{Content, Ref, ResponseBuilder};
use utoipa_axum::router::OpenApiRouter;

use crate::error::{Error, PROBLEM_CONTENT_TYPE, Problem};
use crate::http::{limit_handler_time, middleware};
use crate::state::AppState;

#[derive(OpenApi)]
#[openapi(info(title = "Дом в строю API"), components(schemas(Problem)))]
struct ApiDocument;

fn create_api_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(ApiDocument::openapi())
        .merge(crate::association::create_routes())
        .merge(crate::catalog::create_routes())
        .merge(crate::files::create_routes())
        .merge(crate::health::create_routes())
        .merge(crate::help_requests::create_routes())
        .merge(crate::lookups::create_routes())
        .merge(crate::news::create_routes())
        .merge(crate::offers::create_routes())
        .merge(crate::regions::create_routes())
}

pub fn create_router(state: AppState) -> Router {
    let routes = Router::from(create_api_routes())
        .layer(from_fn(limit_handler_time))
        .merge(crate::map::create_routes())
        .merge(crate::back_office::create_router(&state))
        .fallback(async || Error::RouteNotFound)
        .method_not_allowed_fallback(async || Error::MethodNotAllowed);
    middleware::apply_middleware(routes, &state.settings).with_state(state)
}

/// Builds the OpenAPI document. Every operation gets `Problem` as its default response, so a
/// handler declares only its successful responses.
pub fn create_openapi() -> utoipa::openapi::OpenApi {
    let problem = ResponseBuilder::new()
        .description("Problem details")
        .content(
            PROBLEM_CONTENT_TYPE,
            Content::new(Some(Ref::from_schema_name("Problem"))),
        )
        .build();

    let mut document = create_api_routes().into_openapi();
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "deviceId",
            SecurityScheme::ApiKey(ApiKey::Header(ApiKeyValue::new("X-Device-Id"))),
        );
    for item in document.paths.paths.values_mut() {
        let operations = [
            &mut item.get,
            &mut item.post,
            &mut item.put,
            &mut item.delete,
        ];
        for operation in operations.into_iter().flatten() {
            let responses = &mut operation.responses.responses;
            responses.insert("default".to_owned(), problem.clone().into());
        }
    }
    document
}
