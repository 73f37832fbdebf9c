use std::collections::BTreeMap;
use std::path::PathBuf;
use std::sync::Arc;

use clap::{CommandFactory, FromArgMatches};
use military_mortgage_server::imports::Mode;
use military_mortgage_server::imports::content::import_content;
use military_mortgage_server::server::Server;
use military_mortgage_server::settings::Settings;
use military_mortgage_server::state::AppState;
use serde_json::Value;
use tempfile::TempDir;
use url::Url;
use uuid::Uuid;

use super::{TestClient, TestDatabase};

/// A server instance on a free port, with its own database and file store.
pub struct TestServer {
    /// The base URL, without a trailing slash.
    pub url: String,
    pub state: AppState,
    pub database: Arc<TestDatabase>,
    /// A temporary directory. The file store is its subdirectory `files`.
    pub directory: Arc<TempDir>,
}

impl TestServer {
    pub async fn start() -> Self {
        Self::start_with(&[]).await
    }

    /// Starts a server with `settings`, given as pairs of variable name and value.
    pub async fn start_with(settings: &[(&str, &str)]) -> Self {
        let database = Arc::new(TestDatabase::create().await);
        Self::start_instance(database, Arc::new(TempDir::new().unwrap()), settings).await
    }

    /// Starts another instance on this server's database and file store.
    pub async fn start_second_instance(&self, settings: &[(&str, &str)]) -> Self {
        Self::start_instance(self.database.clone(), self.directory.clone(), settings).await
    }

    /// Starts a server on a migrated `database`, with its file store in `directory`.
    pub async fn start_instance(
        database: Arc<TestDatabase>,
        directory: Arc<TempDir>,
        overrides: &[(&str, &str)],
    ) -> Self {
        let file_store_url = Url::from_file_path(directory.path().join("files")).unwrap();
        let mut variables = BTreeMap::from([
            ("DATABASE_URL", database.url.as_str()),
            ("DATABASE_MAX_CONNECTIONS", "5"),
            ("FILE_STORE_URL", file_store_url.as_str()),
            ("LISTEN_ADDRESS", "127.0.0.1:0"),
        ]);
        variables.extend(overrides.iter().copied());

        let Server { address, state } = Server::start(parse_settings(variables)).await.unwrap();
        Self {
            url: format!("http://{address}"),
            state,
            database,
            directory,
        }
    }

    /// Creates a client that sends a new device ID.
    pub fn create_device(&self) -> TestClient {
        TestClient::new(&self.url, Some(Uuid::new_v4()))
    }

    /// Creates a client without a device ID.
    pub fn create_client(&self) -> TestClient {
        TestClient::new(&self.url, None)
    }

    /// Writes a file into `self.directory` and returns its path.
    pub fn write_file(&self, file_name: &str, contents: impl AsRef<[u8]>) -> PathBuf {
        let path = self.directory.path().join(file_name);
        std::fs::write(&path, contents).unwrap();
        path
    }

    pub async fn execute_statement(&self, statement: &'static str) {
        sqlx::query(statement)
            .execute(&self.state.pool)
            .await
            .unwrap();
    }

    /// Counts the queries on this server's database that wait for a lock.
    pub async fn count_blocked_queries(&self) -> i64 {
        let query = sqlx::query_scalar(
            "SELECT count(*) FROM pg_stat_activity
             WHERE datname = current_database() AND wait_event_type = 'Lock'",
        );
        query.fetch_one(&self.state.pool).await.unwrap()
    }

    /// Loads `content` as `import content` does. Photo paths are relative to `self.directory`.
    pub async fn import_content(&self, content: Value) {
        import_content(
            &self.state.pool,
            &self.state.file_store,
            content.to_string().as_bytes(),
            self.directory.path(),
            Mode::Apply,
        )
        .await
        .unwrap();
    }
}

impl Drop for TestServer {
    fn drop(&mut self) {
        self.state.shutdown.cancel();
    }
}

/// Ignores the process environment, so that a developer's own settings never reach a test.
fn parse_settings(variables: BTreeMap<&str, &str>) -> Settings {
    let options = variables
        .iter()
        .map(|(name, value)| format!("--{}={value}", name.to_lowercase().replace('_', "-")));
    let command = Settings::command()
        .no_binary_name(true)
        .mut_args(|argument| argument.env(None));
    Settings::from_arg_matches(&command.try_get_matches_from(options).unwrap()).unwrap()
}
