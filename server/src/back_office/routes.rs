//! A router that can list its paths, which axum's cannot.

use axum::Router;
use axum::routing::MethodRouter;

use crate::error::Error;
use crate::state::AppState;

#[derive(Default)]
pub struct Routes(Vec<(&'static str, MethodRouter<AppState>)>);

impl Routes {
    pub fn new() -> Self {
        Self::default()
    }

    pub fn route(mut self, path: &'static str, handlers: MethodRouter<AppState>) -> Self {
        self.0.push((path, handlers));
        self
    }

    pub fn merge(mut self, other: Self) -> Self {
        self.0.extend(other.0);
        self
    }

    pub fn list_paths(&self) -> Vec<&'static str> {
        self.0.iter().map(|(path, _)| *path).collect()
    }

    pub(super) fn into_router(self) -> Router<AppState> {
        self.0
            .into_iter()
            .fold(Router::new(), |router, (path, handlers)| {
                router.route(path, handlers)
            })
            .method_not_allowed_fallback(async || Error::MethodNotAllowed)
    }
}
