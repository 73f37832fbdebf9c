<a class="brand" href="/back-office">
  <img src="{{ crate::back_office::assets::get_asset_url("logo.svg") }}" alt="">
  <span><strong>Дом в строю</strong><small>Кабинет специалиста</small></span>
</a>
