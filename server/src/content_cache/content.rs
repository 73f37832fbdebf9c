//! The cache's keys and the query of each.

use sqlx::PgPool;

use super::encoded_body::EncodedBody;
use super::encoder::{encode_rows, encode_value};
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
    pub(super) async fn load_body(&self, pool: &PgPool) -> Result<Option<EncodedBody>> {
        let today = get_moscow_today();
        let body = match self {
            Self::Properties(filter) => encode_rows(catalog::stream_properties(pool, filter)).await,
            Self::Regions => encode_value(regions::fetch_regions(pool).await?).await,
            Self::BankOffers => {
                encode_value(offers::fetch_current_bank_offers(pool, today).await?).await
            }
            Self::News => encode_value(news::fetch_published_news(pool).await?).await,
            Self::Association => encode_value(association::fetch_association(pool).await?).await,
            Self::SchemeParams => match offers::fetch_current_scheme_params(pool, today).await? {
                Some(params) => encode_value(params).await,
                None => return Ok(None),
            },
        };
        body.map(Some)
    }
}
