//! Argon2id password hashes with the library's default parameters.

use anyhow::anyhow;
use argon2::{Argon2, PasswordHash, PasswordHasher, PasswordVerifier};
use tokio::sync::Semaphore;

/// One hash takes 19 MiB, so a burst of sign-in attempts waits instead of exhausting memory.
static HASHING_PERMITS: Semaphore = Semaphore::const_new(2);

pub async fn hash_password(password: String) -> anyhow::Result<String> {
    run_hasher(move |hasher| hasher.hash_password(password.as_bytes()))
        .await?
        .map(|hash| hash.to_string())
        .map_err(|error| anyhow!("cannot hash the password: {error}"))
}

pub async fn verify_password(password: String, password_hash: &str) -> anyhow::Result<bool> {
    let hash = PasswordHash::new(password_hash)
        .map_err(|error| anyhow!("password_hash is not a PHC string: {error}"))?;
    run_hasher(move |hasher| hasher.verify_password(password.as_bytes(), &hash).is_ok()).await
}

async fn run_hasher<T: Send + 'static>(
    operation: impl FnOnce(Argon2<'static>) -> T + Send + 'static,
) -> anyhow::Result<T> {
    let permit = HASHING_PERMITS.acquire().await?;
    let task = tokio::task::spawn_blocking(move || {
        let _permit = permit;
        operation(Argon2::default())
    });
    Ok(task.await?)
}
