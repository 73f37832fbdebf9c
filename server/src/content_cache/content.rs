//! The cache's keys and the query of each.

use anyhow::Context;
use serde::Serialize;
use sqlx::PgPool;

use crate::calendar::get_moscow_today;
use crate::catalog::{self, PropertyFilter};
use crate::error::Result;
use crate::{association, news, offers, regions};

#[derive(Clone, PartialEq, Eq, Hash)]
pub enum Content {
    Properties(PropertyFilter),
    Regions,
    BankOffers,
    SchemeParams,
    News,
    Association,
}

impl Content {
    pub(super) fn is_filtered(&self) -> bool {
        matches!(self, Self::Properties(filter) if *filter != PropertyFilter::default())
    }

    /// Returns `None` if the content does not exist.
    pub(super) async fn load_json(&self, pool: &PgPool) -> Result<Option<Vec<u8>>> {
        let today = get_moscow_today();
        let json = match self {
            Self::Properties(filter) => catalog::serialize_properties(pool, filter).await?,
            Self::Regions => serialize_json(regions::fetch_regions(pool).await?)?,
            Self::BankOffers => {
                serialize_json(offers::fetch_current_bank_offers(pool, today).await?)?
            }
            Self::News => serialize_json(news::fetch_published_news(pool).await?)?,
            Self::Association => serialize_json(association::fetch_association(pool).await?)?,
            Self::SchemeParams => match offers::fetch_current_scheme_params(pool, today).await? {
                Some(params) => serialize_json(params)?,
                None => return Ok(None),
            },
        };
        Ok(Some(json))
    }
}

fn serialize_json(value: impl Serialize) -> anyhow::Result<Vec<u8>> {
    serde_json::to_vec(&value).context("cannot serialize the content")
}
