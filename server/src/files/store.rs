//! The store that `FILE_STORE_URL` names.

use std::fs::DirBuilder;
use std::os::unix::fs::DirBuilderExt;
use std::path::Path;
use std::sync::Arc;
use std::time::Duration;

use anyhow::{Context, anyhow, bail, ensure};
use object_store::aws::{AmazonS3Builder, AmazonS3ConfigKey};
use object_store::local::LocalFileSystem;
use object_store::path::Path as ObjectPath;
use object_store::prefix::PrefixStore;
use object_store::{GetResult, ObjectStore, ObjectStoreExt, RetryConfig};
use url::Url;

use crate::settings::FileStoreSettings;

const DEFAULT_DIRECTORY: &str = "data/files";
/// The directory holds users' documents, so other accounts on the host get no access.
const DIRECTORY_MODE: u32 = 0o700;
/// The library's default of three minutes would exceed the app's 15-second timeout.
const S3_RETRY_TIMEOUT: Duration = Duration::from_secs(5);
const S3_MAX_RETRIES: usize = 2;

pub type FileStore = Arc<dyn ObjectStore>;

pub fn open_file_store(settings: &FileStoreSettings) -> anyhow::Result<FileStore> {
    let Some(url) = &settings.file_store_url else {
        return open_directory(Path::new(DEFAULT_DIRECTORY));
    };
    match url.scheme() {
        "file" => open_directory(
            &url.to_file_path()
                .map_err(|()| anyhow!("FILE_STORE_URL {url} is not an absolute path"))?,
        ),
        "s3" => open_bucket(url).context("cannot open the bucket at FILE_STORE_URL"),
        scheme => bail!("FILE_STORE_URL has the scheme {scheme:?}; expected \"file\" or \"s3\""),
    }
}

/// Returns `None` if `path` has no object.
pub async fn fetch_object(
    file_store: &FileStore,
    path: &ObjectPath,
) -> object_store::Result<Option<GetResult>> {
    match file_store.get(path).await {
        Err(object_store::Error::NotFound { .. }) => Ok(None),
        result => result.map(Some),
    }
}

/// Also succeeds if `path` has no object.
pub async fn delete_object(file_store: &FileStore, path: &ObjectPath) -> object_store::Result<()> {
    match file_store.delete(path).await {
        Err(object_store::Error::NotFound { .. }) => Ok(()),
        result => result,
    }
}

fn open_directory(directory: &Path) -> anyhow::Result<FileStore> {
    let mut builder = DirBuilder::new();
    builder.recursive(true).mode(DIRECTORY_MODE);
    builder.create(directory).with_context(|| {
        format!(
            "cannot create the FILE_STORE_URL directory {}",
            directory.display()
        )
    })?;
    Ok(Arc::new(
        LocalFileSystem::new_with_prefix(directory)?.with_fsync(true),
    ))
}

/// Takes the endpoint, region and credentials from the standard `AWS_*` variables.
fn open_bucket(url: &Url) -> anyhow::Result<FileStore> {
    let builder = AmazonS3Builder::from_env()
        .with_url(url.as_str())
        .with_retry(RetryConfig {
            max_retries: S3_MAX_RETRIES,
            retry_timeout: S3_RETRY_TIMEOUT,
            ..RetryConfig::default()
        });
    // Without a key the library would query the cloud metadata address on the first upload.
    ensure!(
        builder
            .get_config_value(&AmazonS3ConfigKey::AccessKeyId)
            .is_some(),
        "AWS_ACCESS_KEY_ID is not set"
    );
    let prefix = ObjectPath::from_url_path(url.path())?;
    Ok(Arc::new(PrefixStore::new(builder.build()?, prefix)))
}
