use sqlx::{AssertSqlSafe, Connection, PgConnection};
use url::Url;
use uuid::Uuid;

const DEFAULT_DATABASE_URL: &str = "postgres://localhost";

/// A uniquely named database on the PostgreSQL server of `DATABASE_URL`, dropped with this value.
pub struct TestDatabase {
    name: String,
    pub url: String,
}

impl TestDatabase {
    /// Chooses a name without creating the database.
    pub fn reserve() -> Self {
        let name = format!("military_mortgage_test_{}", Uuid::new_v4().simple());
        Self {
            url: get_database_url(&name),
            name,
        }
    }

    pub async fn create() -> Self {
        let database = Self::reserve();
        military_mortgage_server::database::migrate_database(&database.url)
            .await
            .unwrap();
        database
    }

    /// Starts an outage: terminates the open connections and refuses new ones.
    pub async fn block_connections(&self) {
        let name = &self.name;
        execute_maintenance_statement(format!("ALTER DATABASE {name} ALLOW_CONNECTIONS false"))
            .await;
        execute_maintenance_statement(format!(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '{name}'"
        ))
        .await;
    }

    pub async fn allow_connections(&self) {
        let name = &self.name;
        execute_maintenance_statement(format!("ALTER DATABASE {name} ALLOW_CONNECTIONS true"))
            .await;
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let statement = format!("DROP DATABASE IF EXISTS {} WITH (FORCE)", self.name);
        // The test's own runtime cannot be blocked on from inside.
        let thread = std::thread::spawn(|| {
            let runtime = tokio::runtime::Builder::new_current_thread()
                .enable_all()
                .build()
                .unwrap();
            runtime.block_on(execute_maintenance_statement(statement));
        });
        if thread.join().is_err() {
            eprintln!("cannot drop the test database {}", self.name);
        }
    }
}

fn get_database_url(database_name: &str) -> String {
    let base_url = std::env::var("DATABASE_URL").unwrap_or(DEFAULT_DATABASE_URL.to_owned());
    let mut url = Url::parse(&base_url).expect("DATABASE_URL is not a URL");
    url.set_path(database_name);
    url.into()
}

async fn execute_maintenance_statement(statement: String) {
    let mut connection = PgConnection::connect(&get_database_url("postgres"))
        .await
        .unwrap();
    sqlx::raw_sql(AssertSqlSafe(statement))
        .execute(&mut connection)
        .await
        .unwrap();
    connection.close().await.unwrap();
}
