{% extends "map/layout.html" %}

{% block body %}
{% let sdk_url = "https://api.mapbox.com/mapbox-gl-js/v3.19.0" %}
<div id="map" data-access-token="{{ access_token }}"></div>
<link rel="stylesheet" href="{{ sdk_url }}/mapbox-gl.css" onerror="this.dataset.failed = true" />
<script defer src="{{ sdk_url }}/mapbox-gl.js" onerror="this.dataset.failed = true"></script>
<script type="module" src="static/mapbox.js"></script>
{% endblock %}
