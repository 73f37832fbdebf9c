{% extends "map/layout.html" %}

{% block body %}
<div id="map"></div>
<script
  defer
  src="https://api-maps.yandex.ru/v3/?apikey={{ api_key|urlencode_strict }}&amp;lang=ru_RU"
  onerror="this.dataset.failed = true"
></script>
<script type="module" src="static/yandex.js"></script>
{% endblock %}
