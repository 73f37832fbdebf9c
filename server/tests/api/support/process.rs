use std::fs::File;
use std::process::{ExitStatus, Stdio};

use tempfile::TempDir;
use tokio::io::{AsyncBufReadExt, BufReader};
use tokio::process::{Child, Command};

use super::{TestDatabase, create_command};

const LOG_FILE_NAME: &str = "server.log";

/// The real binary, running `serve` on a free port in a temporary working directory.
pub struct ServerProcess {
    pub url: String,
    pub directory: TempDir,
    child: Child,
}

impl ServerProcess {
    pub async fn start(database: &TestDatabase, settings: &[(&str, &str)]) -> Self {
        let directory = TempDir::new().unwrap();
        let mut child = create_command(&["serve"])
            .current_dir(&directory)
            .env("DATABASE_URL", &database.url)
            .env("DATABASE_MAX_CONNECTIONS", "5")
            .env("LISTEN_ADDRESS", "127.0.0.1:0")
            .envs(settings.iter().copied())
            .stdout(Stdio::piped())
            .stderr(File::create(directory.path().join(LOG_FILE_NAME)).unwrap())
            .spawn()
            .unwrap();

        let mut line = String::new();
        BufReader::new(child.stdout.as_mut().unwrap())
            .read_line(&mut line)
            .await
            .unwrap();
        let url = line.trim().trim_start_matches("listening on ").to_owned();
        let process = Self {
            url,
            directory,
            child,
        };
        assert!(
            !process.url.is_empty(),
            "the server did not start: {}",
            process.read_log()
        );
        process
    }

    /// Sends SIGKILL and waits for the process to exit.
    pub async fn kill(&mut self) {
        self.child.kill().await.unwrap();
    }

    /// Sends SIGTERM and waits for the process to exit.
    pub async fn terminate(&mut self) -> ExitStatus {
        let script = format!("kill -TERM {}", self.child.id().unwrap());
        Command::new("sh")
            .args(["-c", &script])
            .status()
            .await
            .unwrap();
        self.child.wait().await.unwrap()
    }

    pub fn read_log(&self) -> String {
        std::fs::read_to_string(self.directory.path().join(LOG_FILE_NAME)).unwrap()
    }
}
