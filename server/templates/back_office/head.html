<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="robots" content="noindex">
<link rel="icon" href="{{ crate::back_office::assets::get_asset_url("logo.svg") }}">
<link rel="stylesheet" href="{{ crate::back_office::assets::get_asset_url("styles.css") }}">
<script type="module" src="{{ crate::back_office::assets::get_asset_url("page.js") }}"></script>
<title>Кабинет специалиста · Дом в строю</title>
